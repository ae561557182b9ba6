"""Export of all the data of one teacher as a ZIP archive."""
