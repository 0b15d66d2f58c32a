<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Fernkey</string>
  <string name="provider_description">Passwords and passkeys, kept on this phone</string>
  <string name="provider_account_name">My vault</string>
  <string name="suggestion_search">Search Fernkey</string>
  <string name="suggestion_new_password">Use a strong password</string>
  <string name="suggestion_one_time_code">One-time code</string>
  <string name="suggestion_fill_again">Fill again</string>
  <string name="save_failed">Fernkey couldn’t save this login. Add it in the app.</string>
</resources>
