import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import { useEffect, useState } from 'react'

/** A timer knows nothing of a clock that is set, or a time zone that is crossed, while it runs. */
const LONGEST_WAIT_MS = 30_000

/** A recent moment of the current local day. It is renewed at midnight. */
export function useToday(): Date {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const untilMidnight = startOfDay(addDays(now, 1)).getTime() - Date.now()
    const timer = setTimeout(() => setNow(new Date()), Math.min(untilMidnight, LONGEST_WAIT_MS))
    return () => clearTimeout(timer)
  }, [now])
  return now
}
