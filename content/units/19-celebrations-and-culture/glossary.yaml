forms:
  - { word: kata, script: কাটুক, romanization: kaṭuk, english: may it pass (of time), grammar: third_person_wishes }
entries:
  - { script: প্রাণ, romanization: pran, english: 'life, soul', partOfSpeech: noun }
  - { script: ভরা, romanization: bhôra, english: full }
  - { script: বাংলার, romanization: banglar, english: of Bengal }
