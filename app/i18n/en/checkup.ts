export const checkup = {
  title: "Password checkup",
  privacy: "Nothing leaves this phone.",
  checking: "Checking your passwords",
  percentage: "{{percentage}}%",
  score: "{{percentage}}% of your passwords are healthy",
  problems_one: "{{count}} password to change",
  problems_other: "{{count}} passwords to change",
  advice: "Save a new password here, then set it on the site. The old one stays in the history.",
  category: { healthy: "Healthy", reused: "Reused", weak: "Weak" },
  weakSection: "Easy to guess",
  reusedSection: "Same password on {{count}} logins",
  healthy: {
    title: "Nothing to fix",
    message: "Every password is hard to guess and used only once.",
  },
  empty: {
    title: "No passwords to check",
    message: "Add a login, and Fernkey tells you if its password is weak or reused.",
  },
}
