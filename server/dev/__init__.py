"""Development entry points, stand-ins and test logins. Never deployed."""
