id: tour_the_home
title: Show me around
goal: Ask where the rooms are.
grammar: []
tip:
  title: Name the landmark first, then say “beside.”
  text: 'English puts “next to” before a noun, but Bengali puts *pashe* after it and gives the noun the possessive ending *-r* or *-er*. So *rannaghôrer pashe*, “next to the kitchen,” is literally “at the kitchen’s side.” To ask for a room, just name it and add *kothay*: *bathrumṭa kothay?*'
words:
  - id: basha
    script: বাসা
    romanization: basha
    english: apartment, city home
    partOfSpeech: noun
    synonyms: [bari]
    searchTerms: [flat]
    usageNote: 'It takes *-y* for both “at” and “to”: *bashay achhi* is “I’m at home,” and *bashay jacchhi* is “I’m going home.” In West Bengal, say *baṛite achhi* and *baṛi jacchhi* instead.'
    culturalNote: In Bangladesh your *basha* is where you live in town, while your *baṛi* is the place your family comes from. In Kolkata *baṛi* does for both, and *basha* more often means a bird’s nest.
    examples:
      - id: tour_the_home_where_home
        script: আপনার বাসা কোথায়?
        english: Where is your apartment? (polite)
      - script: কাল আমাদের বাসায় আসুন।
        english: Come to our place tomorrow. (polite)
  - id: ghor
    script: ঘর
    romanization: ghôr
    english: room
    partOfSpeech: noun
    synonyms: [bari, basha]
    usageNote: Count rooms with the classifier, as in *duṭo ghôr*. *ghôre* means “in the room,” and often simply “indoors” or “at home.”
    culturalNote: Outdoor shoes usually come off before you step in. If you see a row of sandals by the door, add yours to it.
    examples:
      - id: tour_the_home_lovely_room
        script: ঘরটা খুব সুন্দর!
        english: The room is lovely!
      - script: বাবা ঘরে <ঘুমাচ্ছেন|ঘুমোচ্ছেন>।
        english: Dad is sleeping in his room.
  - id: rannaghor
    script: রান্নাঘর
    romanization: rannaghôr
    english: kitchen
    partOfSpeech: noun
    usageNote: 'The word joins *ranna*, “cooking,” to *ghôr*, “room.” Add *-e* for “in the kitchen”: *rannaghôre*.'
    culturalNote: A new guest is usually steered away from the kitchen and into a chair. Being allowed to stand there and chat is a sign that you count as family.
    examples:
      - id: tour_the_home_mom_in_kitchen
        script: মা রান্নাঘরে আছেন।
        english: Mom is in the kitchen.
      - script: আমাদের রান্নাঘরটা একটু ছোট।
        english: Our kitchen is a bit small.
  - id: bathrum
    script: বাথরুম
    romanization: bathrum
    english: bathroom
    partOfSpeech: noun
    searchTerms: [toilet, restroom]
    usageNote: This one word covers the toilet and the place where you bathe. *ekṭu bathrume jabo* is a perfectly polite way to excuse yourself.
    culturalNote: Many bathrooms have a bucket and mug and no shower stall, so expect a wet floor. A separate pair of rubber sandals often waits at the door.
    examples:
      - id: tour_the_home_where_bathroom
        script: বাথরুমটা কোথায়?
        english: Where is the bathroom?
      - script: বাথরুমে গরম <পানি|জল> আছে?
        english: Is there hot water in the bathroom?
  - id: baranda
    script: বারান্দা
    romanization: baranda
    english: balcony, veranda
    partOfSpeech: noun
    usageNote: Use it for an upstairs balcony or a ground-floor porch alike. “On the balcony” is a single word, *baranday*.
    culturalNote: City balconies, often enclosed by an iron grille, hold the laundry, the potted plants and whoever wants to watch the street over a cup of tea.
    examples:
      - script: চলুন, বারান্দায় বসি।
        english: Come, let’s sit on the balcony. (polite)
      - script: এই ঘরে বারান্দা নেই।
        english: This room has no balcony.
  - id: pashe
    script: পাশে
    romanization: pashe
    english: beside
    partOfSpeech: postposition
    synonyms: [kachhe]
    searchTerms: [next to]
    forms:
      - { script: পাশের, romanization: pasher, english: 'next, neighboring' }
      - { script: পাশেই, romanization: pashei, english: right beside }
    usageNote: 'Put a possessive before it: *amar pashe*, “next to me.” To describe a noun, switch to *pasher*, as in *pasher ghôr*, “the next room.”'
    culturalNote: Staying at someone’s side, *pashe thaka*, means supporting them. *ami tomar pashe achhi* is what you tell a friend in trouble.
    examples:
      - id: tour_the_home_sit_beside_me
        script: আমার পাশে বসুন।
        english: Sit next to me. (polite)
      - script: রিনা পাশের ঘরে আছে।
        english: Rina is in the next room.
exercises:
  - { type: flashcard, word: ghor }
  - { type: listening, word: baranda, distractors: [bathrum, rannaghor, basha] }
  - { type: matching, words: [basha, rannaghor, bathrum, baranda, ofish] }
  - { type: multipleChoice, word: pashe, optionLanguage: bengali, distractors: [theke, jonno, moto] }
  - type: listening
    sentence: tour_the_home_mom_in_kitchen
    words: [rannaghor]
    distractors:
      - script: মা বারান্দায় আছেন।
        english: Mom is on the balcony.
      - script: মা অফিসে আছেন।
        english: Mom is at the office.
      - script: বাবা রান্নাঘরে আছেন।
        english: Dad is in the kitchen.
  - type: multipleChoice
    sentence: tour_the_home_where_home
    words: [basha]
    distractors:
      - script: আপনার অফিস কোথায়?
        english: Where is your office? (polite)
      - script: আপনার বাসা কেমন?
        english: What is your apartment like? (polite)
      - script: আপনার ব্যাগ কোথায়?
        english: Where is your bag? (polite)
  - type: fillBlank
    sentence: tour_the_home_sit_beside_me
    words: [pashe]
    gap: আমার
    distractors: [আমি, আমাকে]
  - type: fillBlank
    sentence:
      script: আমরা বারান্দায় চা খাই।
      english: We have tea on the balcony.
    words: [baranda]
    gap: বারান্দায়
    distractors: [বারান্দার, বারান্দাটা]
  - type: sentenceBuilding
    sentence:
      script: বাথরুমটা আপনার ঘরের পাশে।
      english: The bathroom is next to your room. (polite)
    words: [ghor, pashe]
    placedTileCount: 1
    spareTiles: [আপনি, থেকে@theke]
  - type: dialogue
    setting: Salma shows you around the family’s apartment
    turns:
      - speaker: salma
        script: এসো, এটা তোমার ঘর।
        english: Come in, this is your room.
      - intent: Admire the room
        word: ghor
        sentence: tour_the_home_lovely_room
        distractors:
          - script: ঘরটা খুব ছোট!
            english: The room is very small!
          - script: ঘরটা খুব গরম!
            english: The room is very hot!
      - speaker: salma
        script: পাশেই বারান্দা। আর কিছু লাগবে?
        english: The balcony is right next to it. Do you need anything else?
      - intent: Ask where the bathroom is
        word: bathrum
        sentence: tour_the_home_where_bathroom
        distractors:
          - script: রান্নাঘরটা কোথায়?
            english: Where is the kitchen?
          - script: বাথরুমটা কেমন?
            english: What is the bathroom like?
      - speaker: salma
        script: রান্নাঘরের পাশে। তাড়াতাড়ি এসো, চা ঠান্ডা হচ্ছে!
        english: Next to the kitchen. Hurry back, the tea is getting cold!
