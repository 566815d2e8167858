id: correct_a_mix_up
title: That’s not mine
goal: Correct a mix-up about people or things.
grammar: [negation, emphatic]
words:
  - id: noy_is_not
    script: নয়
    romanization: nôy
    english: to not be
    partOfSpeech: verb
    searchTerms: [is not]
    forms:
      - { script: নই, romanization: noi, english: I am not }
      - { script: নও, romanization: nôo, english: you are not (familiar) }
      - { script: নন, romanization: nôn, english: you are not (polite) }
  - id: bhul
    script: ভুল
    romanization: bhul
    english: mistake, wrong
    partOfSpeech: noun
  - id: beg
    script: ব্যাগ
    romanization: bêg
    english: bag
    partOfSpeech: noun
  - id: boi
    script: বই
    romanization: boi
    english: book
    partOfSpeech: noun
    forms:
      - { script: বইয়ের, romanization: boiyer, english: of the book }
      - { script: বইয়ে, romanization: boiye, english: in the book }
  - id: kon
    script: কোন
    romanization: kon
    english: which
    partOfSpeech: adjective
    forms:
      - { script: কোনটা, romanization: konṭa, english: which one }
      - { script: কোনগুলো, romanization: kon-gulo, english: which ones, grammar: plural }
  - id: oi
    script: ওই
    romanization: oi
    english: that (before a noun)
    partOfSpeech: adjective
    synonyms: [ota]
  - id: onno
    script: অন্য
    romanization: onno
    english: other, different
    partOfSpeech: adjective
