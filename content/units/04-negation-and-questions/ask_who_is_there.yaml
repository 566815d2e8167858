id: ask_who_is_there
title: Is anyone there?
goal: Ask about people and whether you know them.
grammar: [plural]
words:
  - id: keu
    script: কেউ
    romanization: keu
    english: someone, anyone
    partOfSpeech: pronoun
    searchTerms: [nobody]
    forms:
      - { script: কারও, romanization: karo, english: someone’s }
      - { script: কাউকে, romanization: kauke, english: to someone }
  - id: chena
    script: চেনা
    romanization: chena
    english: to know (a person or place)
    partOfSpeech: verb
    synonyms: [jana]
    searchTerms: [recognize]
  - id: lok
    script: লোক
    romanization: lok
    english: man, person
    partOfSpeech: noun
    searchTerms: [people]
  - id: baccha
    script: বাচ্চা
    romanization: baccha
    english: child
    partOfSpeech: noun
    searchTerms: [kid, baby]
  - id: okhane
    script: ওখানে
    romanization: okhane
    english: there (in sight)
    partOfSpeech: adverb
    forms:
      - { script: ওখান, romanization: okhan, english: there (before থেকে) }
      - { script: ওখানকার, romanization: okhankar, english: of that place }
      - { script: ওখানেই, romanization: okhanei, english: right there }
  - id: she
    script: সে
    romanization: she
    english: he, she (not present)
    partOfSpeech: pronoun
    synonyms: [uni, o]
    forms:
      - { script: সেও, romanization: sheo, english: he or she too }
      - { script: তার, romanization: tar, english: 'his, her' }
      - { script: তাকে, romanization: take, english: 'him, her' }
      - { script: তারা, romanization: tara, english: they }
      - { script: তাদের, romanization: tader, english: 'their, them' }
  - id: theke
    script: থেকে
    romanization: theke
    english: from
    partOfSpeech: postposition
