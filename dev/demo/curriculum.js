/** Made-up outcomes. Each grade has its own copy, coded like M.9.2. */
export const CURRICULUM = [
  {
    name: "Mathematics",
    letter: "M",
    outcomes: [
      "Works with sets",
      "Solves equations",
      "Solves linear inequalities",
      "Reads absolute values",
      "Draws the graph of a function",
    ],
  },
  {
    name: "Literature",
    letter: "L",
    outcomes: [
      "Finds a text's main idea",
      "Recognises figures of speech",
      "Punctuates correctly",
      "Compares narrators",
      "Builds an argument",
    ],
  },
  {
    name: "Physics",
    letter: "P",
    outcomes: [
      "Converts between units",
      "Reads motion graphs",
      "Applies Newton's laws",
      "Calculates work and power",
      "Explains heat transfer",
    ],
  },
  {
    name: "Chemistry",
    letter: "C",
    outcomes: [
      "Describes the atom",
      "Uses the periodic table",
      "Tells kinds of bond apart",
      "Balances equations",
      "Calculates with moles",
    ],
  },
  {
    name: "Biology",
    letter: "B",
    outcomes: [
      "Names the parts of a cell",
      "Explains how enzymes work",
      "Classifies living things",
      "Predicts a genetic cross",
      "Traces energy in an ecosystem",
    ],
  },
  {
    name: "History",
    letter: "H",
    outcomes: [
      "Orders events on a timeline",
      "Judges a source",
      "Explains causes and effects",
      "Compares early states",
      "Reads a historical map",
    ],
  },
  {
    name: "Geography",
    letter: "G",
    outcomes: [
      "Uses a map's scale",
      "Works out local time",
      "Reads climate graphs",
      "Explains landforms",
      "Interprets population pyramids",
    ],
  },
  {
    name: "English",
    letter: "E",
    outcomes: [
      "Reads for detail",
      "Uses past tenses",
      "Asks for and gives directions",
      "Guesses words from context",
      "Writes a short letter",
    ],
  },
  {
    name: "Philosophy",
    letter: "F",
    outcomes: ["Spots a faulty argument", "Compares theories of knowledge"],
  },
  { name: "German", letter: "D", outcomes: ["Introduces themselves", "Describes a daily routine"] },
  { name: "Computing", letter: "T", outcomes: ["Traces an algorithm", "Stays safe online"] },
  { name: "Art", letter: "A", outcomes: ["Draws in perspective", "Mixes and matches colours"] },
];
