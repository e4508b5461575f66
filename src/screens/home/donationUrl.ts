import { string } from 'yup'

const SECURE_ADDRESS = string()
  .trim()
  .required()
  .url()
  .matches(/^https:/)

/** The configured address, or null where it would make a dead link. */
export function donationUrl(configured: string | undefined): string | null {
  return SECURE_ADDRESS.isValidSync(configured) ? SECURE_ADDRESS.cast(configured) : null
}
