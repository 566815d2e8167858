id: try_it_on
title: Try it on
goal: Try on clothes and ask for another size.
grammar: [participle]
words:
  - id: pora_wear
    script: পরা
    romanization: pôra
    english: to wear
    partOfSpeech: verb
  - id: juta
    script: জুতা
    romanization: juta
    english: shoes
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জুতো, romanization: juto }
  - id: panjabi
    script: পাঞ্জাবি
    romanization: panjabi
    english: kurta, long tunic
    partOfSpeech: noun
    synonyms: [jama, kapor]
  - id: map
    script: মাপ
    romanization: map
    english: size, measurement
    partOfSpeech: noun
  - id: rokom
    script: রকম
    romanization: rôkom
    english: kind, sort
    partOfSpeech: noun
    searchTerms: [type]
    forms:
      - { script: এরকম, romanization: erôkom, english: this kind of }
  - id: bodlano
    script: বদলানো
    romanization: bôdlano
    english: to exchange, to change
    partOfSpeech: verb
