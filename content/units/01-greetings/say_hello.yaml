id: say_hello
title: Say hello
goal: Greet someone and ask how they are.
grammar: [no_copula]
words:
  - id: assalamu_alaikum
    script: আসসালামু আলাইকুম
    romanization: assalamu alaikum
    english: hello (Muslim greeting)
    partOfSpeech: phrase
    searchTerms: [salam, hi]
  - id: walaikum_assalam
    script: ওয়ালাইকুম আসসালাম
    romanization: walaikum assalam
    english: hello (Muslim reply)
    partOfSpeech: phrase
    synonyms: [assalamu_alaikum]
  - id: nomoshkar
    script: নমস্কার
    romanization: nômoshkar
    english: hello (Hindu greeting)
    partOfSpeech: interjection
    synonyms: [assalamu_alaikum, walaikum_assalam]
    searchTerms: [namaskar, hi]
  - id: ami
    script: আমি
    romanization: ami
    english: I
    partOfSpeech: pronoun
    forms:
      - { script: আমিও, romanization: amio, english: I too, grammar: inclusive }
      - { script: আমার, romanization: amar, english: my, grammar: possessive }
      - { script: আমারও, romanization: amaro, english: mine too, grammar: possessive }
      - { script: আমাকে, romanization: amake, english: me, grammar: objective }
      - { script: আমাকেও, romanization: amakeo, english: me too, grammar: objective }
      - { script: আমরা, romanization: amra, english: we, grammar: plural_pronouns }
      - { script: আমরাও, romanization: amrao, english: we too, grammar: plural_pronouns }
      - { script: আমাদের, romanization: amader, english: 'our, us', grammar: plural_pronouns }
      - { script: আমিই, romanization: amii, english: I myself, grammar: emphatic }
  - id: apni
    script: আপনি
    romanization: apni
    english: you (polite)
    partOfSpeech: pronoun
    forms:
      - { script: আপনিও, romanization: apnio, english: you too (polite), grammar: inclusive }
      - { script: আপনার, romanization: apnar, english: your (polite), grammar: possessive }
      - { script: আপনারও, romanization: apnaro, english: yours too (polite), grammar: possessive }
      - { script: আপনাকে, romanization: apnake, english: to you (polite), grammar: objective }
      - { script: আপনাকেও, romanization: apnakeo, english: to you too (polite), grammar: inclusive }
      - { script: আপনারা, romanization: apnara, english: 'you (polite, plural)', grammar: plural_pronouns }
      - { script: আপনাদের, romanization: apnader, english: 'your, to you (polite, plural)', grammar: plural_pronouns }
  - id: kemon
    script: কেমন
    romanization: kêmon
    english: how, what like
    partOfSpeech: adverb
  - id: achhe
    script: আছে
    romanization: achhe
    english: to be, to have
    partOfSpeech: verb
    searchTerms: [there is, am, is, are]
    forms:
      - { script: আছি, romanization: achhi, english: I am }
      - { script: আছেন, romanization: achhen, english: you are (polite) }
      - { script: আছ, romanization: achho, english: you are (familiar), grammar: tumi }
      - { script: ছিলাম, romanization: chhilam, english: I was, grammar: simple_past }
      - { script: ছিলে, romanization: chhile, english: you were (familiar), grammar: simple_past }
      - { script: ছিল, romanization: chhilo, english: 'he, she or it was', grammar: simple_past }
      - { script: ছিলেন, romanization: chhilen, english: you were (polite), grammar: simple_past }
  - id: bhalo
    script: ভালো
    romanization: bhalo
    english: good, well
    partOfSpeech: adjective
    searchTerms: [fine]
  - id: dhonnobad
    script: ধন্যবাদ
    romanization: dhonnobad
    english: thank you
    partOfSpeech: interjection
    searchTerms: [thanks]
