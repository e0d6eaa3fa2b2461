import { answerKeyQueries } from "./answer-keys.queries.js";
import { earlierResultQueries } from "./earlier-results.queries.js";
import { resultQueries } from "./results.queries.js";
import { tallyQueries } from "./tallies.queries.js";

export const markingQueries = (scope) => ({
  answerKeys: answerKeyQueries(scope),
  results: resultQueries(scope),
  earlierResults: earlierResultQueries(scope),
  tallies: tallyQueries(scope),
});
