import * as fc from "fast-check"
import { weeksOf } from "@/utils/race/days"

test("February 2020 starts on a Saturday and has 29 days", () => {
  const days = weeksOf(2020, 2, 1)
  expect([days.indexOf("2020-02-01"), days.length, days.at(-1)]).toEqual([5, 34, "2020-02-29"])
})

test("a month's grid holds its own days, each under its weekday", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2100 }), fc.integer({ min: 1, max: 12 }), fc.nat(6), (year, month, firstWeekday) => {
      const days = weeksOf(year, month, firstWeekday)
      expect(days.findIndex(Boolean)).toBeLessThan(7)
      days.forEach((day, place) => {
        if (!day) return
        const date = new Date(day)
        expect([date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDay()]).toEqual([
          year,
          month,
          (firstWeekday + place) % 7,
        ])
      })
    }),
  )
})
