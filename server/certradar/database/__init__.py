"""Models and all SQL. The caller owns the transaction."""
