id: keep_a_chat_going
title: Keep a chat going
goal: React naturally to someone’s news.
grammar: [discourse_particles]
words:
  - id: are
    script: আরে
    romanization: are
    english: hey, oh
    partOfSpeech: interjection
  - id: tai_naki
    script: তাই নাকি
    romanization: tai naki
    english: is that so?
    partOfSpeech: phrase
  - id: bah
    script: বাহ
    romanization: bah
    english: wow
    partOfSpeech: interjection
  - id: ish
    script: ইশ
    romanization: ish
    english: oh dear
    partOfSpeech: interjection
  - id: jai_hok
    script: যাই হোক
    romanization: jai hok
    english: anyway
    partOfSpeech: phrase
  - id: nishchoyi
    script: নিশ্চয়ই
    romanization: nishchôyi
    english: surely, must be
    partOfSpeech: adverb
    synonyms: [oboshshoi, to]
