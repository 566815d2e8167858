entries:
  - { script: প্রাণ, romanization: pran, english: 'life, soul', partOfSpeech: noun }
