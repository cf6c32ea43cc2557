// Summarizes the failures in a runner's JSON report, so that the end of a long log names every failed test.
import path from "node:path";
import { stripVTControlCharacters } from "node:util";

const MAX_MESSAGE_LINES = 20;

function formatFailure(file, title, message = "") {
  const lines = stripVTControlCharacters(message).split("\n").slice(0, MAX_MESSAGE_LINES);
  return [`FAILED ${file}: ${title}`, ...lines].join("\n  ");
}

export const listVitestFailures = (report) =>
  report.testResults.flatMap((file) =>
    file.assertionResults
      .filter(({ status }) => status === "failed")
      .map(({ fullName, failureMessages }) => formatFailure(path.relative("", file.name), fullName, failureMessages[0]))
  );

export const listPlaywrightFailures = ({ specs = [], suites = [] }) => [
  ...specs
    .filter(({ ok }) => !ok)
    .map(({ file, title, tests }) =>
      formatFailure(file, title, tests.find(({ status }) => status === "unexpected")?.results[0].errors[0]?.message)
    ),
  ...suites.flatMap(listPlaywrightFailures),
];
