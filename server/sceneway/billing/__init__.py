"""Store subscriptions, which grant the Pro tier."""
