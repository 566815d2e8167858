id: come_in_and_sit
title: Come in, sit down
goal: Welcome a guest and ask someone to repeat.
grammar: []
words:
  - id: asha_come
    script: আসা
    romanization: asha
    english: to come
    partOfSpeech: verb
    forms:
      - { script: আসুন, romanization: ashun, english: please come }
  - id: bosha
    script: বসা
    romanization: bôsha
    english: to sit
    partOfSpeech: verb
    forms:
      - { script: বসুন, romanization: boshun, english: please sit }
  - id: newa
    script: নেওয়া
    romanization: newa
    english: to take
    partOfSpeech: verb
    forms:
      - { script: নিন, romanization: nin, english: please take }
  - id: bola
    script: বলা
    romanization: bôla
    english: to say, to speak
    partOfSpeech: verb
    searchTerms: [tell]
    forms:
      - { script: বলুন, romanization: bolun, english: please say }
  - id: ekhane
    script: এখানে
    romanization: ekhane
    english: here
    partOfSpeech: adverb
    forms:
      - { script: এখানেও, romanization: ekhaneo, english: here too }
      - { script: এখান, romanization: ekhan, english: here (before থেকে), grammar: locative }
      - { script: এখানকার, romanization: ekhankar, english: of this place, grammar: possessive }
      - { script: এখানেই, romanization: ekhanei, english: right here, grammar: emphatic }
  - id: ektu
    script: একটু
    romanization: ekṭu
    english: a little
    partOfSpeech: adverb
    searchTerms: [a bit]
  - id: abar
    script: আবার
    romanization: abar
    english: again
    partOfSpeech: adverb
  - id: aste
    script: আস্তে
    romanization: aste
    english: slowly, softly
    partOfSpeech: adverb
  - id: dukkhito
    script: দুঃখিত
    romanization: dukkhito
    english: sorry
    partOfSpeech: adjective
