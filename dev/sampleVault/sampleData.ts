// Invented accounts for the preview and the screenshots.

interface SampleLogin {
  title: string
  website: string
  username: string
  /** Generated when it is missing. */
  password?: string
  hasTotp?: boolean
  hasPasskey?: boolean
  favorite?: boolean
  notes?: string
}

const EMAIL = "ann@mail.example"
const WORK_EMAIL = "ann.rivera@work.example"
const FAMILY_EMAIL = "family@mail.example"
const REUSED_PASSWORD = "Marmalade-Otter-41"

/** The account that the example site accepts. */
export const SHOP_ACCOUNT = { username: EMAIL, password: "fern-Gully-7&lantern" }

export const SAMPLE_LOGINS: SampleLogin[] = [
  {
    title: "GitHub",
    website: "github.com",
    username: "ann-dev",
    hasTotp: true,
    hasPasskey: true,
    favorite: true,
  },
  { title: "Mail", website: "mail.example", username: EMAIL, hasTotp: true, favorite: true },
  { title: "Shop", website: "shop.localhost", ...SHOP_ACCOUNT },
  { title: "Airbnb", website: "airbnb.com", username: EMAIL },
  { title: "Apple", website: "apple.com", username: EMAIL },
  { title: "Booking.com", website: "booking.com", username: EMAIL, password: REUSED_PASSWORD },
  { title: "Café Olé", website: "cafe-ole.example", username: "ann", password: "espresso1" },
  {
    title: "City Bank",
    website: "bank.example",
    username: "40218873",
    notes: "Phone banking word: juniper",
  },
  { title: "City Library", website: "library.example", username: "2900 4471", password: "1987" },
  { title: "Cloudflare", website: "cloudflare.com", username: WORK_EMAIL, hasTotp: true },
  { title: "Discord", website: "discord.com", username: "annplays", hasTotp: true },
  { title: "Dropbox", website: "dropbox.com", username: EMAIL, hasPasskey: true },
  { title: "Duolingo", website: "duolingo.com", username: "ann_learns" },
  { title: "eBay", website: "ebay.com", username: "ann.finds", password: REUSED_PASSWORD },
  { title: "Etsy", website: "etsy.com", username: EMAIL },
  { title: "Figma", website: "figma.com", username: WORK_EMAIL },
  { title: "GitLab", website: "gitlab.com", username: "arivera", hasTotp: true },
  { title: "Google", website: "google.com", username: EMAIL, hasPasskey: true },
  { title: "Home router", website: "192.168.1.1", username: "admin" },
  { title: "IKEA", website: "ikea.com", username: FAMILY_EMAIL, password: REUSED_PASSWORD },
  { title: "Instagram", website: "instagram.com", username: "ann.outdoors" },
  { title: "Lufthansa", website: "lufthansa.com", username: EMAIL },
  { title: "Netflix", website: "netflix.com", username: FAMILY_EMAIL },
  { title: "Notion", website: "notion.so", username: WORK_EMAIL },
  { title: "PayPal", website: "paypal.com", username: EMAIL, hasTotp: true, hasPasskey: true },
  { title: "Pinterest", website: "pinterest.com", username: EMAIL },
  { title: "Reddit", website: "reddit.com", username: "fern_and_moss" },
  { title: "Revolut", website: "revolut.com", username: EMAIL },
  { title: "Spotify", website: "spotify.com", username: FAMILY_EMAIL },
  { title: "Steam", website: "steampowered.com", username: "annplays" },
  { title: "Strava", website: "strava.com", username: EMAIL },
  { title: "Uber", website: "uber.com", username: EMAIL },
  { title: "Zoom", website: "zoom.us", username: WORK_EMAIL },
]

export const SAMPLE_NOTES = [
  {
    title: "Home Wi-Fi",
    body: "Network: Fernhouse\nPassword: moss-on-the-north-side\n\nGuests: Fernhouse Guest",
  },
  { title: "Bike lock", body: "Code 4816. The spare key is with Sam." },
  { title: "Travel insurance", body: "Policy TI-20448-R\nEmergency line +1 555 0142" },
]
