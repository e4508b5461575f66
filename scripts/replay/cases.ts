import { array, boolean, type InferType, number, object, string, tuple } from 'yup'

import { LANGS } from '@/engine/language'

const coordinate = number().required()
const offset = number().integer().min(0).required()

const STEP_FIELDS = {
  type: string(),
  taps: array(array(coordinate).min(2).required()),
  swipe: array(array(coordinate).min(2).required()),
  key: string().oneOf(['backspace', 'language'] as const),
  pick: string(),
  cursor: offset.optional(),
  select: tuple([offset, offset]),
  setText: string(),
  quran: string(),
}
const STEP_NAMES = Object.keys(STEP_FIELDS)

const stepSchema = object(STEP_FIELDS).test(
  'one-action',
  ({ path }) => `${path} must have exactly one of: ${STEP_NAMES.join(', ')}`,
  (step) => STEP_NAMES.filter((name) => name in step).length === 1,
)

const caseSchema = object({
  id: string(),
  lang: string().oneOf(LANGS),
  field: string().oneOf(['text', 'password', 'email', 'url', 'number', 'incognito'] as const),
  before: string(),
  settings: object({
    autocorrect: boolean(),
    capitaliseIslamic: boolean(),
    swipe: boolean(),
    arabicDigits: boolean(),
    defaultLang: string().oneOf(LANGS),
    translationLang: string(),
  }).optional(),
  shortcuts: array(object({ trigger: string().required(), expansion: string().required() })),
  sentenceCapitals: boolean(),
  trace: boolean(),
  steps: array(stepSchema).required(),
})
  .required()
  .label('A case')

export type Step = InferType<typeof stepSchema>
export type ReplayCase = InferType<typeof caseSchema>

export interface ReplayResult {
  id: string | null
  text?: string
  bar?: string[]
  trace?: string[][]
  ms?: number[]
  verses?: string[]
  notice?: string
  error?: string
}

/** Throws an error that names what is wrong. Fields that describe the expected result are ignored. */
export function validateCase(value: unknown): ReplayCase {
  return caseSchema.validateSync(value, { strict: true })
}
