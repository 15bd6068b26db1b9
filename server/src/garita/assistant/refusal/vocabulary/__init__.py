"""Named groups of words. Entries are in lower case and without accents."""
