id: count_to_five
title: Count to five
goal: Say how many things or people there are.
grammar: [classifier]
words:
  - id: dui
    script: দুই
    romanization: dui
    english: two
    partOfSpeech: number
    searchTerms: ['2', ২]
    forms:
      - { script: দু, romanization: du, english: two (before a noun) }
      - { script: দুটো, romanization: duṭo, english: two (things) }
      - { script: দুজন, romanization: dujôn, english: two (people) }
      - { script: দুজনের, romanization: dujôner, english: of two people }
      - { script: দুটোয়, romanization: duṭoy, english: at two o’clock, grammar: clock_time }
      - { script: দুটোর, romanization: duṭor, english: of the two }
      - { script: দুটোই, romanization: duṭoi, english: both, grammar: emphatic }
  - id: tin
    script: তিন
    romanization: tin
    english: three
    partOfSpeech: number
    searchTerms: ['3', ৩]
    forms:
      - { script: তিনটে, romanization: tinṭe, english: three (things) }
      - { script: তিনটেয়, romanization: tinṭey, english: at three o’clock, grammar: clock_time }
  - id: char
    script: চার
    romanization: char
    english: four
    partOfSpeech: number
    searchTerms: ['4', ৪]
    forms:
      - { script: চারটে, romanization: charṭe, english: four (things) }
      - { script: চারটেয়, romanization: charṭey, english: at four o’clock, grammar: clock_time }
  - id: pach
    script: পাঁচ
    romanization: pãch
    english: five
    partOfSpeech: number
    searchTerms: ['5', ৫]
  - id: koy
    script: কয়
    romanization: kôy
    english: how many
    partOfSpeech: adjective
    forms:
      - { script: কয়টা, romanization: kôyṭa, english: how many (things) }
      - { script: কটা, romanization: kôṭa, english: 'how many (things, short form)' }
      - { script: কয়জন, romanization: kôyjôn, english: how many (people) }
      - { script: কজন, romanization: kôjôn, english: 'how many (people, short form)' }
      - { script: কয়টায়, romanization: kôyṭay, english: at what time, grammar: clock_time }
      - { script: কটায়, romanization: kôṭay, english: at what time (short form), grammar: clock_time }
  - id: shudhu
    script: শুধু
    romanization: shudhu
    english: only
    partOfSpeech: adverb
  - id: aro
    script: আরও
    romanization: aro
    english: even more
    partOfSpeech: adverb
    synonyms: [ar]
