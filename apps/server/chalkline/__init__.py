"""The Chalkline server: accounts, sync, live updates and data export."""
