from blinker import NamedSignal

# Sent with the `Script` inside the transaction that purges it, under the lock of its change feed.
# A receiver deletes its rows through `get_session()`, and its files; it does not commit.
script_purging = NamedSignal("script-purging")
