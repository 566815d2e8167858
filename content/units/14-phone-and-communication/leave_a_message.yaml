id: leave_a_message
title: Leave a message
goal: Pass on what someone said.
grammar: [reported_speech]
words:
  - id: je
    script: যে
    romanization: je
    english: that (linking clauses), who
    partOfSpeech: conjunction
    synonyms: [ke, oi]
    forms:
      - { script: যার, romanization: jar, english: whose, grammar: relative_pairs }
      - { script: যাকে, romanization: jake, english: whom, grammar: relative_pairs }
      - { script: যারা, romanization: jara, english: those who, grammar: relative_pairs }
      - { script: যাদের, romanization: jader, english: those whose, grammar: relative_pairs }
      - { script: যিনি, romanization: jini, english: the one who (polite), grammar: relative_pairs }
  - id: mesej
    script: মেসেজ
    romanization: mesej
    english: message
    partOfSpeech: noun
    searchTerms: [text]
  - id: pathano
    script: পাঠানো
    romanization: paṭhano
    english: to send
    partOfSpeech: verb
  - id: janano
    script: জানানো
    romanization: janano
    english: to let know
    partOfSpeech: verb
    synonyms: [bola, kotha_bola]
    searchTerms: [inform]
  - id: bhola
    script: ভোলা
    romanization: bhola
    english: to forget
    partOfSpeech: verb
  - id: sheta
    script: সেটা
    romanization: sheṭa
    english: that (thing mentioned)
    partOfSpeech: pronoun
    synonyms: [oi, je, ota]
    searchTerms: [it]
    forms:
      - { script: সেটাও, romanization: sheṭao, english: that too }
      - { script: সেটার, romanization: sheṭar, english: of that }
      - { script: সেটাই, romanization: sheṭai, english: exactly that }
      - { script: সেগুলো, romanization: shegulo, english: those }
      - { script: তা, romanization: ta, english: that }
      - { script: তাতে, romanization: tate, english: in that }
