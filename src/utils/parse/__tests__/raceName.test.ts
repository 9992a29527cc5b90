import { courseInName, distanceInName } from "@/utils/parse/raceName"

test.each([
  ["Harbour Half", "HALF"],
  ["Harbour Half 2019", "HALF"],
  ["Harbour Half Marathon", "HALF"],
  ["Harbour ½ Marathon", "HALF"],
  ["Harbour Half-Marathon 21K", "HALF"],
  ["Halbmarathon Nord", "HALF"],
  ["Semi-marathon du Lac", "HALF"],
  ["Media Maratón de Sevilla", "HALF"],
  ["Półmaraton Warszawski", "HALF"],
  ["Coast 13.1 Miles", "HALF"],
  ["City Marathon", "MARATHON"],
  ["Maratona di Roma", "MARATHON"],
  ["Park 5k", "5K"],
  ["Track 5000m", "5K"],
  ["City 10K", "10K"],
  ["10 km de Paris", "10K"],
])("%j is a %s", (name, category) => expect(distanceInName(name)?.distanceCategory).toBe(category))

test.each([
  ["Coast 10 Mile", 16093.44],
  ["Coast 10-Miler", 16093.44],
  ["Ridge Trail 50K", 50000],
  ["Ridge Ultra Marathon 50K", 50000],
  ["Stadtlauf 7,5 km", 7500],
  ["Forest 21K", 21000],
])("%j is %d m", (name, distanceMeters) => expect(distanceInName(name)).toEqual({ distanceCategory: "CUSTOM", distanceMeters }))

test.each([
  "Ultramarathon",
  "Ultra Marathon",
  "Marathon Relay",
  "Marathon Weekend 5K & 10K",
  "City Marathon 10K",
  "Mini Marathon",
  "Viertelmarathon",
  "Route 66 Run",
  "Half Moon Run",
  "Half Ironman",
  "Harbour Half & 10K",
  "Park 5-10K",
  "Vertical 1000m",
  "Park 5/10K",
  "Club 4x400m",
  "Coast 10M",
  "Y2K Run",
  "5 Kings Run",
  "Marathon and Half",
  "Run 2019 K",
  "Stockholm 1 500 m",
  "Quart de marathon",
  "Quarto di maratona",
  "Drittel-Marathon",
  "Trail des 3 Monts 1200m D+",
])("%j gives no distance", (name) => expect(distanceInName(name)).toBeUndefined())

test.each([
  ["Ridge Trail 50K", "TRAIL"],
  ["County Cross-Country", "CROSS_COUNTRY"],
  ["Virtual 10K", "VIRTUAL"],
  ["Valley Track Club 10K", undefined],
  ["Trailer Park Run", undefined],
])("%j is on %s", (name, course) => expect(courseInName(name)).toBe(course))
