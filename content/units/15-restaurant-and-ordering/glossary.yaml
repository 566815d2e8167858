forms:
  - { word: kora, script: করে, romanization: kore, english: 'doing, having done, each (after an amount)', grammar: participle }
  - { word: bhaja, script: ভাজা, romanization: bhaja, english: 'fried, to fry' }
entries:
  - { script: কাঁটা, romanization: kãṭa, english: 'fish bone, thorn', partOfSpeech: noun }
  - { script: রান্নার, romanization: rannar, english: of the cooking }
