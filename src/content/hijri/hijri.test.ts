import { execFileSync } from 'node:child_process'

import { buildSync } from 'esbuild'

import { formatHijri, hijriDateOf } from './hijri'

const at = (localTime, offset = 0) => hijriDateOf(new Date(localTime), offset)

test('equals the Umm al-Qura calendar of Intl on every day of 1420–1450', () => {
  const calendar = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
  })
  const day = new Date('1999-04-17T12:00')
  for (; hijriDateOf(day, 0).year <= 1450; day.setDate(day.getDate() + 1)) {
    const [month, date, year] = calendar.format(day).match(/\d+/g).map(Number)
    expect(hijriDateOf(day, 0)).toEqual({ year, month, day: date })
  }
  expect(day.getFullYear()).toBe(2029)
})

test('starts Ramadan and Shawwal 1448 on the published days', () => {
  expect(at('2027-02-08T00:00')).toEqual({ year: 1448, month: 9, day: 1 })
  expect(at('2027-03-09T23:59')).toEqual({ year: 1448, month: 10, day: 1 })
})

test('the adjustment crosses the ends of months', () => {
  expect(at('2027-03-09T12:00', -1)).toEqual({ year: 1448, month: 9, day: 29 })
  expect(at('2027-02-06T12:00', 2)).toEqual({ year: 1448, month: 9, day: 1 })
})

test.each(['1970-01-01T12:00', '1999-04-16T23:59', '2080-01-01T12:00', 'no date'])('gives no date for %s', (time) => {
  expect(at(time)).toBeNull()
})

test('is written in both languages', () => {
  const date = at('2027-01-06T12:00')
  expect(formatHijri(date, 'en', true)).toBe('28 Rajab 1448 AH')
  expect(formatHijri(date, 'ar', true)).toBe('٢٨ رجب ١٤٤٨ هـ')
  expect(formatHijri(date, 'ar', false)).toBe('28 رجب 1448 هـ')
})

// Cairo, Beirut and Santiago change their clocks at midnight, and Lord Howe by half an hour.
test.each([
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Europe/London',
  'America/New_York',
  'Africa/Cairo',
  'Asia/Beirut',
  'America/Santiago',
  'Australia/Lord_Howe',
])('follows the local day in %s through a year of clock changes', (timeZone) => {
  // Jest cannot change its own time zone.
  const contents = `
    import { hijriDateOf } from './hijri'
    const calendar = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { day: 'numeric', timeZone: '${timeZone}' })
    const wrong = []
    for (let time = Date.UTC(2027, 0, 1); time < Date.UTC(2028, 0, 1); time += 30 * 60_000) {
      if (hijriDateOf(new Date(time), 0).day !== Number(calendar.format(time))) wrong.push(time)
    }
    console.log(JSON.stringify(wrong))`
  const [{ text }] = buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, write: false }).outputFiles
  const output = execFileSync(process.execPath, {
    input: text,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  })
  expect(JSON.parse(output)).toEqual([])
})
