// Usage: npm run data:hijri. Rewrites the committed month table from this Node's Umm al-Qura calendar.
import { writeFileSync } from 'node:fs'

const FIRST_YEAR = 1420
const LAST_YEAR = 1500
/** 1 Muharram of the first year, in days since 1970. */
const FIRST_DAY = Date.UTC(1999, 3, 17) / 86_400_000

const calendar = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { day: 'numeric', timeZone: 'UTC' })
const startsMonth = (day: number) => calendar.format(day * 86_400_000) === '1'

if (!startsMonth(FIRST_DAY)) throw new Error('This Node has no Umm al-Qura calendar. It needs the full ICU data.')

let monthStart = FIRST_DAY
const longMonths = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, () =>
  Array.from({ length: 12 }, () => {
    const isLong = !startsMonth(monthStart + 29)
    monthStart += isLong ? 30 : 29
    return Number(isLong)
  }).join(''),
)

const table = { firstYear: FIRST_YEAR, firstDay: FIRST_DAY, longMonths }
writeFileSync('src/content/hijri/monthTable.json', `${JSON.stringify(table, null, 2)}\n`)
