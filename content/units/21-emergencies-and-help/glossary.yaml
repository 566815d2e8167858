forms:
  - { word: shahajjo_kora, script: সাহায্যের, romanization: shahajjer, english: of help, grammar: possessive }
  - { word: kachhe, script: কাছের, romanization: kachher, english: nearby, grammar: possessive }
  - { word: nirapod, script: নিরাপদে, romanization: nirapôde, english: safely }
  - word: laga
    script: লেগেছে
    romanization: legechhe
    english: has felt, was needed, has broken out (of fire)
    grammar: [present_perfect, third_person]
