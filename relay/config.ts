import { array, type InferType, number, object, string, ValidationError } from 'yup'

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']

function isPrivateChannel(address: string | undefined): boolean {
  if (!address) return true
  if (!URL.canParse(address)) return false
  const { protocol, hostname } = new URL(address)
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname))
}

function wholeNumber(fallback: number, least: number, most = 1e9) {
  const message = `\${path} must be a whole number from ${least} to ${most}.`
  return number().typeError(message).integer(message).min(least, message).max(most, message).default(fallback)
}

const origin = string()
  .trim()
  .required('RELAY_ALLOWED_ORIGINS has an empty entry.')
  .test(
    'origin',
    'RELAY_ALLOWED_ORIGINS must list origins, such as https://example.org, with no path.',
    (value) => URL.canParse(value) && new URL(value).origin === value,
  )

const schema = object({
  RELAY_PROVIDER_URL: string()
    .required("${path} is not set: give the base address of the provider's chat completions API.")
    .test('https', '${path} must be an https address (http is allowed only on this machine).', isPrivateChannel),
  RELAY_PROVIDER_MODEL: string().required('${path} is not set: give the name of the model.'),
  RELAY_PROVIDER_KEY: string().required("${path} is not set: give the provider's API key."),
  // The default leaves the keyboard, which waits 8 seconds, time to receive the refusal.
  RELAY_PROVIDER_TIMEOUT_MS: wholeNumber(7000, 1),
  RELAY_HOST: string().default('127.0.0.1'),
  RELAY_PORT: wholeNumber(8787, 0, 65535),
  RELAY_ALLOWED_ORIGINS: array(origin)
    .transform((_, listed: string) => listed.split(','))
    .default([]),
  RELAY_TRUSTED_PROXIES: wholeNumber(0, 0, 9),
  RELAY_CLIENT_MINUTE_LIMIT: wholeNumber(10, 1),
  // Well above one keyboard's 20, because mobile networks put many phones behind one address.
  RELAY_CLIENT_DAILY_LIMIT: wholeNumber(100, 1),
  RELAY_DAILY_LIMIT: wholeNumber(5000, 1),
})

export type RelayConfig = InferType<typeof schema>

/** Reads the relay's settings. The error names every one that is missing or wrong, and repeats no value. */
export function readConfig(environment: Record<string, string | undefined>): RelayConfig {
  const given = Object.keys(schema.fields).map((name) => [name, environment[name]?.trim() || undefined])
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false })
  } catch (error) {
    throw error instanceof ValidationError ? new Error(error.errors.join('\n')) : error
  }
}
