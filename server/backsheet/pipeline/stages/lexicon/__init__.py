"""Every word list and phrase that the stages recognise. The lists are the TOML files in data/."""
