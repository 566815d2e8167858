entries:
  - { script: কাঁটা, romanization: kãṭa, english: 'fish bone, thorn', partOfSpeech: noun }
  - { script: রান্নার, romanization: rannar, english: of the cooking }
