// Each pattern is tested against the output of getFieldTexts: lower case, with identifiers split
// into words. `\b` only knows ASCII letters, so keywords in other scripts match anywhere.

function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"))
}

export const USERNAME_PATTERN = joinPatterns(
  /\b(user|usr|login|logon|account|member|screen|nick) ?(name|id\b)/,
  /\b(user|usr|login|logon|account|uid|uname|identifier)( (input|field|box))?$/,
  /benutzer|kennung|gebruikersnaam|användarnamn|bru[gk]ernavn|käyttäjätunnus/,
  /identifiant|utilisateur|usu[aá]rio|utilizador|utente/,
  /użytkownik|identyfikator|uživatel|felhasználó|kullanıcı|pengguna|tên đăng nhập/,
  /логин|логін|пользовател|користувач|χρήστη|المستخدم|کاربری|משתמש/,
  /用户名|用戶名|[账帐][号户]|帳[號戶]|ユーザー?(名|id)|ログインid|아이디/
)

export const ACCOUNT_NUMBER_PATTERN = joinPatterns(
  /\b(account|member|membership|customer|client|student|employee|library card) (number|no|id)\b/,
  /kundennummer|klantnummer|numéro (de )?client|número de cliente|codice cliente/
)

export const EMAIL_PATTERN = joinPatterns(
  /mail(?!ing)|\w@\w|courriel|correo|\be ?posta?\b|sähköposti/,
  /почт[аыу]|пошта|البريد الإلكتروني|ایمیل|邮箱|邮件|郵件|信箱|メール|이메일/
)

export const PHONE_PATTERN = joinPatterns(
  /phone|mobil|\btel\b|tel[eé]fon|telefoon|celular|móvil/,
  /телефон|手[机機]|电话|電話|휴대폰|전화/
)

export const PASSWORD_PATTERN = joinPatterns(
  /pass ?(word|wort|wd|phrase)|\b(pass|pwd?|psw)\b/,
  /kennwort|wachtwoord|lösenord|passord|adgangskode|salasana|mot de passe|contraseña|senha/,
  /hasło|heslo|jelszó|şifre|parola|kata sandi|mật khẩu/,
  /парол|كلمة المرور|رمز عبور|סיסמה|密[码碼]|パスワード|비밀번호/
)

export const ONE_TIME_CODE_PATTERN = joinPatterns(
  /\b(t?otp|otc|[2mt]fa)\b|one ?time|(two|2|multi|second) ?(factor|step)|authenticator/,
  /\b(verification|verify|authentication|auth|confirmation|sms|digit) ?code$/,
  /einmal(code|passwort|kennwort)|bestätigungscode|verificatiecode|code de vérification/,
  /usage unique|código de verifica|codice di verifica|kod (weryfikacyjny|jednorazowy)/,
  /одноразов|код подтверждения|动态[码口密]|短信验证码|(認証|確認)コード|ワンタイム|인증 ?번호/
)

/** Sites use this name for the code on a payment card and for a one-time code. */
export const SECURITY_CODE_PATTERN =
  /security code|sicherheitscode|code de sécurité|código de segur|codice di sicurezza/

/** Fields that never take a credential, even when they are masked like a password. */
export const UNRELATED_PATTERN = joinPatterns(
  /captcha|капча|с картинки|图形验证码|画像(認証|コード)|\b(fake|dummy|honeypot)/,
  /\b(cvv|cvc|csc|iban|ssn)\b|(credit|debit) ?card|\bcc (num|exp)|card ?holder/,
  /card (security|verification)|social security|(security|secret) question|\banswer\b/,
  /\b(coupon|promo|voucher|referral|gift ?card)|password (hint|reminder|question)$/
)

export const SEARCH_PATTERN = joinPatterns(
  /\bsearch|\b(query|keywords?|filter)\b/,
  /\bsuch(e|begriff)|recherch|\bbusca|pesquis|\b(ri)?cerca|\bzoek|szukaj/,
  /поиск|пошук|بحث|搜索|搜尋|検索|검색/
)

export const NEWSLETTER_PATTERN = /newsletter|\bsubscri(be|ption)\b|infolettre|boletín|рассылк/

export const PERSONAL_DATA_PATTERN = joinPatterns(
  /\b(first|last|middle|full|real|given|family|sur|[fl]) ?name|birth|\bdob\b|gender/,
  /\b(street|city|state|country|zip|postal|postcode|company|organi[sz]ation)\b|address line/,
  /^card ?number/,
  /vorname|nachname|geburt|straße|\bplz\b|prénom|naissance|apellido|cognome|sobrenome|nazwisko/,
  /фамилия|отчество|姓名|氏名/
)

export const CURRENT_PASSWORD_PATTERN = joinPatterns(
  /\b(current|old|existing)/,
  /aktuell|\baltes\b|huidig|actuel|ancien|\bac?tual\b|attuale|obecne|текущ|стар|[当旧原]|現在|현재/
)

export const NEW_PASSWORD_PATTERN = joinPatterns(
  /\b(new(?!s)|create|choose|set\b|sign ?up|regist)/,
  /\bneues|nieuw|nouveau|nueva|\bnuo?va\b|\bnova\b|\bnowe\b|новый|придумайте|新|새 /
)

export const CONFIRMATION_PATTERN = joinPatterns(
  /confirm|repeat|again|verif|\bre ?(type|enter)/,
  /wiederhol|bestätig|herhaal|repet|répét|conferma|powtórz|повтор|подтвер|确认|確認|확인/
)

/** "Name" is a person's name as often as an account's, even on an input named `user[name]`. */
export const AMBIGUOUS_NAME_PATTERN = /^(your )?(name|nom|nombre|nome|naam|имя)$/

export const OPTIONAL_PATTERN = /op[tcz]ion[ae]+l|facultatif|facoltativo|необязательно|任意|选填/

export const SIGN_IN_PATTERN = /\b(log|sign) ?(in|on)\b/
