"""Replication of rows between the devices of one teacher."""
