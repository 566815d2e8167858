id: childhood_memories
title: When I was little
goal: Say what you used to do as a child.
grammar: [habitual_past]
words:
  - id: chhotobela
    script: ছোটবেলা
    romanization: chhoṭobêla
    english: childhood
    partOfSpeech: noun
  - id: math
    script: মাঠ
    romanization: maṭh
    english: field
    partOfSpeech: noun
  - id: ghuri
    script: ঘুড়ি
    romanization: ghuṛi
    english: kite
    partOfSpeech: noun
  - id: shatar
    script: সাঁতার
    romanization: shãtar
    english: swimming
    partOfSpeech: noun
    searchTerms: [swim]
  - id: dushtu
    script: দুষ্টু
    romanization: dushṭu
    english: naughty
    partOfSpeech: adjective
  - id: mone_thaka
    script: মনে থাকা
    romanization: mone thaka
    english: to remember
    partOfSpeech: verb
    synonyms: [mone_pora]
    forms:
      - { script: মনে আছে, romanization: mone achhe, english: remember }
      - { script: মনে নেই, romanization: mone nei, english: don’t remember }
      - { script: মনে ছিল, romanization: mone chhilo, english: remembered }
