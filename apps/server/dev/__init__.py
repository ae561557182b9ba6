"""Development entry points, stand-in services and demo data. Not part of the wheel."""
