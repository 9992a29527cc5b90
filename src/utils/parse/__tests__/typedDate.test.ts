import { editableDate, readDate } from "@/utils/parse/typedDate"

const TODAY = "2027-01-06"
const read = (typed, locale = "en-US") => readDate(typed, TODAY, locale)
const day = (date) => ({ value: { date, datePrecision: "DAY" } })

test.each([
  ["2023-04-02", "en-US"],
  ["2023-04-02", "de"],
  ["2023-04-02", "th"],
  ["4/2/2023", "en-US"],
  ["2/4/2023", "en-GB"],
  ["2.4.2023", "de"],
  [" 02. 04. 2023 ", "de"],
  ["2.4.23", "de"],
  ["4/2/23", "en-US"],
  ["04022023", "en-US"],
  ["02042023", "de"],
  ["20230402", "de"],
  ["April 2, 2023", "en-US"],
  ["2nd Apr 2023", "en-US"],
  ["Sunday, 2 April 2023", "en-GB"],
  ["2 avril 2023", "fr"],
  ["2023年4月2日", "ja"],
  ["23/4/2", "ja"],
  ["Apr 2 23", "en-US"],
  ["2 апреля 2023", "ru"],
  ["2 апреля 2023 г.", "ru"],
  ["2/4/2566", "th"],
  ["02042566", "th"],
  ["2/4/2023", "th"],
  ["1402/01/13", "fa"],
  ["2023-04-02", "fa"],
  ["2023-04-02", "ky"],
  ["٢/٤/٢٠٢٣", "ar-EG"],
])("%j in %s is 2 April 2023", (typed, locale) => expect(read(typed, locale)).toEqual(day("2023-04-02")))

test.each([
  ["25/4/2023", "en-US", "2023-04-25"],
  ["4/25/2023", "de", "2023-04-25"],
  ["23.4.02", "de", "2002-04-23"],
  ["4/2/98", "en-US", "1998-04-02"],
  ["20112012", "de", "2012-11-20"],
  ["19102010", "de", "2010-10-19"],
  ["20101012", "de", "2010-10-12"],
])("%j in %s can only be %s", (typed, locale, value) => expect(read(typed, locale)).toEqual(day(value)))

test.each([
  ["2023-02-30", "en-US", /28 days/],
  ["2023-13-01", "en-US", /no month 13/],
  ["0223-04-02", "en-US", /1900 or later/],
  ["4/2", "en-US", /MM\/DD\/YYYY/],
  ["soon", "de", /DD\.MM\.YYYY/],
  ["2/4/2023", "sv", /YYYY-MM-DD/],
  ["23-04-02", "en-US", /MM\/DD\/YYYY/],
  ["25/4/23", "en-US", /MM\/DD\/YYYY/],
  ["4/2/202", "en-US", /MM\/DD\/YYYY/],
  ["Apr 2 23 10am", "en-US", /Enter a day/],
  ["Apr 2 23 10", "en-US", /Enter a day/],
  ["10:11:12", "en-US", /Enter a day/],
  ["2 Aprl 2023", "en-US", /Enter a day/],
  ["2 jui 2023", "fr", /Enter a day/],
  ["May 9", "en-US", /Enter a day/],
  ["2009-2010", "en-US", /Enter a day/],
  ["2/4/66", "th", /DD\/MM\/YYYY/],
  ["1402", "fa", /YYYY\/MM\/DD/],
  ["13/2009", "en-US", /no month 13/],
  ["1899", "en-US", /1900 or later/],
  ["2029", "en-US", /365 days/],
])("%j in %s is refused", (typed, locale, cause) => expect(read(typed, locale).problem).toMatch(cause))

test("a race may lie 365 days ahead, and no more", () => {
  expect(read("2028-01-06").value.date).toBe("2028-01-06")
  expect(read("2028-01-07").problem).toMatch(/365 days/)
})

test.each([
  ["2009", "en-US", "2009-01-01", "YEAR"],
  ["2009年", "ja", "2009-01-01", "YEAR"],
  ["2552", "th", "2009-01-01", "YEAR"],
  ["May 2009", "en-US", "2009-05-01", "MONTH"],
  ["5/2009", "en-US", "2009-05-01", "MONTH"],
  ["2009-05", "de", "2009-05-01", "MONTH"],
  ["fevrier 2009", "fr", "2009-02-01", "MONTH"],
  ["červen 2009", "cs", "2009-06-01", "MONTH"],
])("%j in %s is no day", (typed, locale, date, datePrecision) =>
  expect(read(typed, locale)).toEqual({ value: { date, datePrecision } }),
)

test("a form shows a date in the region's spelling", () => {
  const shown = ["de", "en-US", "th"].map((locale) => editableDate({ date: "2023-12-31", datePrecision: "DAY" }, locale))
  expect(shown).toEqual(["31.12.2023", "12/31/2023", "31/12/2566"])
})
