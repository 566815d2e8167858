forms:
  - { word: shahajjo_kora, script: সাহায্যের, romanization: shahajjer, english: of help, grammar: possessive }
  - { word: kachhe, script: কাছের, romanization: kachher, english: nearby, grammar: possessive }
  - { word: nirapod, script: নিরাপদে, romanization: nirapôde, english: safely }
