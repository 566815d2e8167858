id: 2
title: Introductions and people
shortTitle: Introductions
bengaliTitle: { script: পরিচয়, romanization: porichôy }
description: Say who you are and ask about someone’s family.
icon: people
isFree: true
lessons:
  - whats_your_name
  - where_are_you_from
  - meet_the_family
  - address_your_elders
  - introduce_your_family
words:
  - id: tui
    script: তুই
    romanization: tui
    english: you (intimate)
    partOfSpeech: pronoun
    forms:
      - { script: তোর, romanization: tor, english: your (intimate) }
      - { script: তোকে, romanization: toke, english: to you (intimate) }
      - { script: তোরা, romanization: tora, english: 'you (intimate, plural)' }
      - { script: তোদের, romanization: toder, english: 'your (intimate, plural)' }
    usageNote: It has its own verb endings, as in *tui kêmon achhish?*, and “your” is *tor*. Learn to recognize it, but wait until a close friend uses it with you.
    culturalNote: Between school friends or siblings it is pure affection. Said to an adult stranger, such as a driver or a waiter, it is demeaning.
    examples:
      - script: তুই কেমন আছিস?
        english: How are you? (intimate)
      - script: তোর বাড়ি@bari কোথায়?
        english: Where’s your home? (intimate)
  - id: dadi
    script: দাদি
    romanization: dadi
    english: father’s mother (Muslim families)
    partOfSpeech: noun
    searchTerms: [grandmother]
    usageNote: This is only your father’s mother, the wife of your *dada*. Your mother’s mother is *nani*.
    culturalNote: A couple traditionally lives with the husband’s parents, so *dadi* is often the grandmother a child grows up with. Her home is the *dadabaṛi* or *dadir baṛi*.
    examples:
      - script: আমার দাদি বরিশালে থাকেন।
        english: My grandmother lives in Barishal.
      - script: দাদি, কেমন আছেন?
        english: Grandma, how are you? (polite)
  - id: thakuma
    script: ঠাকুমা
    romanization: ṭhakuma
    english: father’s mother (Hindu families)
    partOfSpeech: noun
    synonyms: [dadi]
    searchTerms: [grandmother]
    usageNote: Use it for your father’s mother and *didima* for your mother’s. Children often shorten it to *ṭhamma*.
    culturalNote: The best-known book of Bengali fairy tales is Thakurmar Jhuli, “Grandmother’s Bag,” named for her role as the family storyteller.
    examples:
      - script: ঠাকুমা বাড়িতে@bari আছেন।
        english: Grandma is at home.
      - script: এটা আমার ঠাকুমার ছবি।
        english: This is a picture of my grandmother.
  - id: nana
    script: নানা
    romanization: nana
    english: mother’s father (Muslim families)
    partOfSpeech: noun
    searchTerms: [grandfather]
    usageNote: He is your mother’s father, and his wife is *nani*. Before a noun, an unrelated *nana* means “various.”
    culturalNote: For many children in Bangladesh, school vacation means a trip to the *nanabaṛi*, their mother’s childhood home. Grandfathers and grandchildren are allowed to tease each other freely.
    examples:
      - script: আমার নানার বাড়ি@bari সিলেটে।
        english: My grandfather’s home is in Sylhet.
      - script: নানা, এখানে বসুন।
        english: Grandpa, please sit here. (polite)
  - id: didima
    script: দিদিমা
    romanization: didima
    english: mother’s mother (Hindu families)
    partOfSpeech: noun
    searchTerms: [grandmother]
    usageNote: Although it starts with *didi*, it means your mother’s mother. The everyday short form is *dida*.
    culturalNote: A visit to her is usually called going to the *mamar baṛi*, the home of your mother’s brother. The phrase is a byword for a place where you get spoiled.
    examples:
      - script: আমার দিদিমা কলকাতায় থাকেন।
        english: My grandmother lives in Kolkata.
      - script: দিদিমা খুব ভালো গল্প বলেন।
        english: Grandma tells very good stories.
  - id: porichoy
    script: পরিচয়
    romanization: porichôy
    english: introduction, identity
    partOfSpeech: noun
    usageNote: To say that you know someone, use *porichôy achhe*. The question *apnar porichôy?* is a formal “may I ask who you are?”
    culturalNote: Telling people who you are often means saying whose child or friend you are. New acquaintances enjoy searching for a district, school or person in common.
    examples:
      - script: আপনার পরিচয়?
        english: May I ask who you are? (polite)
      - script: ওনার <সাথে|সঙ্গে> আমার পরিচয় আছে।
        english: I’m acquainted with him. (polite)
