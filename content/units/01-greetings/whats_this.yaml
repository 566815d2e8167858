id: whats_this
title: What’s this?
goal: Point at something and ask what it is.
grammar: [demonstratives]
words:
  - id: eta
    script: এটা
    romanization: eṭa
    english: this one
    partOfSpeech: pronoun
    searchTerms: [it]
    forms:
      - { script: এটাও, romanization: eṭao, english: this one too }
      - { script: এটার, romanization: eṭar, english: of this one, grammar: possessive }
      - { script: এটাকে, romanization: eṭake, english: this one (object), grammar: objective }
      - { script: এটাতে, romanization: eṭate, english: in this one, grammar: locative }
      - { script: এতে, romanization: ete, english: in this, grammar: locative }
      - { script: এটাই, romanization: eṭai, english: this very one, grammar: emphatic }
      - { script: এগুলো, romanization: egulo, english: these, grammar: plural }
      - { script: এগুলোর, romanization: egulor, english: of these, grammar: plural }
  - id: ota
    script: ওটা
    romanization: oṭa
    english: that one (over there)
    partOfSpeech: pronoun
    forms:
      - { script: ওটাও, romanization: oṭao, english: that one too }
      - { script: ওটার, romanization: oṭar, english: of that one, grammar: possessive }
      - { script: ওটাকে, romanization: oṭake, english: that one (object), grammar: objective }
      - { script: ওটাতে, romanization: oṭate, english: in that one, grammar: locative }
      - { script: ওটাই, romanization: oṭai, english: that very one, grammar: emphatic }
      - { script: ওগুলো, romanization: ogulo, english: those, grammar: plural }
      - { script: ওগুলোর, romanization: ogulor, english: of those, grammar: plural }
  - id: ki_what
    script: কী
    romanization: ki
    english: what
    partOfSpeech: pronoun
    forms:
      - { script: কীসের, romanization: kisher, english: of what, grammar: possessive }
      - { script: কীসে, romanization: kishe, english: 'in what, by what', grammar: locative }
  - id: cha
    script: চা
    romanization: cha
    english: tea
    partOfSpeech: noun
  - id: pani
    script: পানি
    romanization: pani
    english: water
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জল, romanization: jôl }
  - id: mishti
    script: মিষ্টি
    romanization: mishṭi
    english: sweets, sweet
    partOfSpeech: noun
    searchTerms: [dessert]
  - id: gorom
    script: গরম
    romanization: gôrom
    english: hot
    partOfSpeech: adjective
    searchTerms: [warm, heat]
  - id: acchha
    script: আচ্ছা
    romanization: acchha
    english: I see, well
    partOfSpeech: interjection
    synonyms: [bhalo, he, ji]
