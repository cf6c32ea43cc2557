import fc from "fast-check";
import { expect, test } from "vitest";

import { formatCoordinates, parseCoordinates } from "@/domain/places/coordinates";
import { rounded } from "@/domain/places/geo";
import { Refusal } from "@/domain/refusal";

test.each([
  "52.52, 13.405",
  "52.52,13.405",
  " 52.52\t13.405\r\n",
  "52,52 13,405",
  "52,52, 13,405",
  "52,52;13,405",
  "52,52,13,405",
  "(52.5200000, 13.4050000)",
  "\uFEFF\u200E52.52,\u00A013.405",
  "５２.５２，１３.４０５",
  "+52.52+013.405/",
  "52.52° N, 13.405° E",
  "52.52n 13.405e",
  "13.405 E 52.52 N",
  `52°31'12.0"N 13°24'18.0"E`,
  "52° 31′ 12″ N, 13° 24′ 18″ E",
  "52º31’12”N 13º24’18”E",
  "52 31 12 N 13 24 18 E",
  "N 52° 31.200 E 013° 24.300",
  "N52°31,2' E13°24,3'",
  `52°31.2'N 13°24'18"E`,
  "52 31.2, 13 24.3",
  "Latitude: 52.52, Longitude: 13.405",
  '{"lng": 13.405, "lat": 52.52}',
  "Meet me at 52.52, 13.405 by the fountain",
  "It's at 52.52, 13.405.",
  "geo:52.52,13.405",
  "GEO:52.52,13.405,34;u=35",
  "geo:0,0?q=52.52,13.405(Market)",
  "https://www.google.com/maps/@52.52,13.405,15z",
  "google.com/maps/@52.52,13.405,15z",
  "https://www.google.com/maps/place/Market/@52.1,13.1,17z/data=!3m1!4b1!4m6!8m2!3d52.52!4d13.405!16s",
  "https://www.google.com/maps/search/?api=1&query=52.52%2C13.405",
  "https://www.google.com/maps/search/52.52,+13.405?entry=tts",
  "Market\nhttps://maps.google.com/?q=52.52,%2013.405",
  "See https://maps.google.com/?q=52.52,13.405.",
  "https://maps.apple.com/?address=12,%2010178%20Berlin&ll=52.52,13.405&q=Market",
  "https://maps.apple.com/?q=12,%2034%20High%20Street&ll=52.52,13.405",
  "https://maps.apple.com/place?coordinate=52.52%2C13.405&name=100%",
  "https://www.openstreetmap.org/#map=17/52.52000/13.40500",
  "https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=12/52.1/13.1",
  "https://www.bing.com/maps?cp=52.52%7E13.405&lvl=16",
  "https://waze.com/ul?ll=52.52,13.405&navigate=yes",
  "https://wego.here.com/?map=52.52,13.405,15,normal",
  "https://yandex.com/maps/?ll=13.405%2C52.52&z=15",
  "52.52, 13.405 https://maps.app.goo.gl/a1B2",
])("reads %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 52.52, lng: 13.405 });
});

test.each([
  ["-33.5, -70.25", -33.5, -70.25],
  ["−33,5 −70,25", -33.5, -70.25],
  ["33°30'S 70°15'W", -33.5, -70.25],
  ["-0° 30', -0° 15'", -0.5, -0.25],
  ["90, -180", 90, -180],
  ["0, 0", 0, 0],
])("keeps the signs of %j", (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat, lng });
});

test.each([
  ["91, 13", "latitude"],
  ["52,52000° N, 13,40500° O", "eastOrWest"],
  ["geo:-90.01,0", "latitude"],
  ["52.5, 180.5", "longitude"],
  ["", "noCoordinates"],
  ["the market", "noCoordinates"],
  ["52.52", "noCoordinates"],
  ["52,52", "noCoordinates"],
  ["52°31'", "noCoordinates"],
  ["52°61'N 13°24'E", "noCoordinates"],
  ["52 N 13 S", "noCoordinates"],
  ["Flat 3, 12 High Street", "noCoordinates"],
  ["costs 12.50, 13.99", "noCoordinates"],
  ["2027-01-07", "noCoordinates"],
  ["12:30", "noCoordinates"],
  ["192.168.1.10", "noCoordinates"],
  ["https://maps.app.goo.gl/12ab34", "bareLink"],
  ["geo:0,0?q=Market+Square", "bareLink"],
  ["1 ".repeat(500_000), "tooLong"],
])("refusal %# says what is wrong", (text, reason) => {
  expect(() => parseCoordinates(text)).toThrow(`places.refused.${reason}`);
});

test("reads back whatever it shows", () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (position) => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual(rounded(position));
    })
  );
});

test("any text gives a place on earth or a refusal", () => {
  const unit = fc.constantFrom(..."0159 .,-°'\"NE", "geo:", "https://m.test/@");
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      try {
        const { lat, lng } = parseCoordinates(text);
        return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
      } catch (error) {
        return error instanceof Refusal;
      }
    }),
    { numRuns: 2000 }
  );
});
