"""Socket.IO events that tell the other devices of a teacher to pull."""
