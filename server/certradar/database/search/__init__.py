"""The SQL of search.

Statements that hold a search condition are text, not SQLAlchemy expressions. Their shape changes
with each query, and building and compiling an expression took as long as running it.
"""
