from blinker import NamedSignal

# Sent with the profile's id before its deletion is committed. Rows go by ON DELETE CASCADE;
# a receiver removes what the database does not hold.
profile_deleted = NamedSignal("profile-deleted")
