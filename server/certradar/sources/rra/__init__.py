"""RRA: the conformity record pages of the agency's website."""
