id: check_in_at_a_hotel
title: Check in at a hotel
goal: Get a room and ask for what you need.
grammar: []
tip:
  title: The ground floor is floor one.
  text: 'Bengali counts floors as Americans do: *dotôla* is one flight up, and *tin tôla* is two. Add *-y* to say where a room is: *tin tôlay*, “on the third floor.” Elevator buttons often count the British way, so for *tin tôla* you may need to press 2.'
words:
  - id: hotel
    script: হোটেল
    romanization: hoṭel
    english: hotel
    partOfSpeech: noun
    usageNote: 'Stay at one with *hoṭele thaka*. To ask where someone has checked in, use *oṭha*: *kon hoṭele uṭhechhen?*'
    culturalNote: On both sides of the border, a “hotel” is often a simple rice-and-curry restaurant with no beds at all.
    examples:
      - script: কোন হোটেলে উঠেছেন?
        english: Which hotel are you staying at? (polite)
      - id: check_in_at_a_hotel_hotel_2
        script: হোটেলটা স্টেশনের খুব কাছে।
        english: The hotel is very close to the station.
  - id: buking
    script: বুকিং
    romanization: buking
    english: reservation
    partOfSpeech: noun
    searchTerms: [booking]
    usageNote: 'Make one with *buking kôra*. The name it is under takes *-e*: *amar name*, “in my name.”'
    culturalNote: Rooms in Cox’s Bazar fill up over the Eid holidays, and those in Darjeeling and Digha around Durga Puja. Book well ahead for those weeks.
    examples:
      - id: check_in_at_a_hotel_buking_1
        script: আমার নামে@nam একটা বুকিং আছে।
        english: There’s a reservation in my name.
      - script: বুকিংটা বাতিল করতে চাই।
        english: I’d like to cancel the reservation.
  - id: tola_floor
    script: তলা
    romanization: tôla
    english: floor, story
    partOfSpeech: noun
    forms:
      - { script: দোতলা, romanization: dotôla, english: second floor }
      - { script: দোতলায়, romanization: dotôlay, english: on the second floor }
    usageNote: 'Put the number first: *char tôla*. Only “two” changes shape, giving *dotôla*; keep the *ô* open, since *tola* means “to lift.”'
    culturalNote: Many older apartment buildings have no elevator, so the floor is part of any directions to a home. Neighbors are often known simply by the floor they live on.
    examples:
      - id: check_in_at_a_hotel_tola_floor_1
        script: আপনার ঘর তিন তলায়।
        english: Your room is on the third floor. (polite)
      - script: বাড়িটা কয় তলা?
        english: How many stories does the house have?
  - id: esi
    script: এসি
    romanization: esi
    english: air conditioning
    partOfSpeech: noun
    searchTerms: [AC]
    usageNote: Turn it on with *chalano* and off with *bôndho kôra*. When it is running, say *esi cholchhe*.
    culturalNote: Hotel rooms, buses and train cars are sold as AC or non-AC, at quite different prices. Take a shawl on an overnight AC bus.
    examples:
      - id: check_in_at_a_hotel_esi_1
        script: ঘরের এসিটা চলছে না।
        english: The air conditioning in the room isn’t working.
      - script: এসিটা একটু কমিয়ে দেবেন?
        english: Could you turn the air conditioning down a little? (polite)
  - id: towale
    script: তোয়ালে
    romanization: towale
    english: towel
    partOfSpeech: noun
    synonyms: [gamchha]
    usageNote: This is the thick terry towel, and the thin cotton kind is a *gamchha*. The final *-e* belongs to the word and is not an ending.
    culturalNote: A thick towel can stay damp for days in the monsoon, which is why many travelers pack a *gamchha*. You may also see one draped over a senior official’s chair.
    examples:
      - id: check_in_at_a_hotel_towale_1
        script: আরেকটা তোয়ালে দেবেন?
        english: Could you give me another towel? (polite)
      - script: তোয়ালেটা এখনো ভেজা।
        english: The towel is still wet.
  - id: shoi
    script: সই
    romanization: shoi
    english: signature
    partOfSpeech: noun
    searchTerms: [sign]
    usageNote: “To sign” is *shoi kôra*, and the paper you sign takes *-e*.
    culturalNote: Printed forms use the formal *shakkhor*, but the person handing you the pen says *shoi* or the English “sign.”
    examples:
      - script: এখানে একটা সই করুন।
        english: Please sign here. (polite)
      - script: এটা কার সই?
        english: Whose signature is this?
exercises:
  - type: listening
    sentence: check_in_at_a_hotel_hotel_2
    words: [hotel]
    distractors:
      - script: হোটেলটা স্টেশন থেকে@theke অনেক দূরে।
        english: The hotel is a long way from the station.
      - script: হোটেলটা স্টেশনের পেছনে।
        english: The hotel is behind the station.
      - script: বাজারটা স্টেশনের খুব কাছে।
        english: The market is very close to the station.
  - type: multipleChoice
    word: shoi
    distractors: [chabi, thikana, nombor]
  - type: flashcard
    word: towale
  - type: matching
    words: [buking, tola_floor, esi, towale, shoi]
  - type: multipleChoice
    sentence: check_in_at_a_hotel_tola_floor_1
    words: [tola_floor]
    distractors:
      - script: আপনার ঘর দোতলায়।
        english: Your room is on the second floor. (polite)
      - script: আপনার ঘরের নম্বর তিন।
        english: Your room number is three. (polite)
      - script: আপনার ঘর চার তলায়।
        english: Your room is on the fourth floor. (polite)
  - type: fillBlank
    sentence: check_in_at_a_hotel_buking_1
    words: [buking]
    gap: আমার
    distractors: [আমি, আমাকে]
  - type: sentenceBuilding
    sentence: check_in_at_a_hotel_esi_1
    words: [esi]
    placedTileCount: 1
    spareTiles: [চলছি]
  - type: listening
    sentence: check_in_at_a_hotel_towale_1
    words: [towale]
    distractors:
      - script: আরেকটা চাবি দেবেন?
        english: Could you give me another key? (polite)
      - script: আরেকটা ঘর দেখাবেন?
        english: Could you show me another room? (polite)
      - script: তোয়ালেটা বদলে দেবেন?
        english: Could you change the towel? (polite)
  - type: fillBlank
    sentence:
      script: আমাকে কোথায় সই করতে হবে?
      english: Where do I have to sign?
    words: [shoi]
    gap: করতে
    distractors: [করি, করব]
  - type: dialogue
    setting: At the front desk, late in the evening
    turns:
      - speaker: receptionist
        script: আসুন। আপনার কি বুকিং আছে?
        english: Come in. Do you have a reservation?
      - intent: Say that you have one for two nights
        word: buking
        sentence:
          script: হ্যাঁ, দুই রাতের বুকিং আছে।
          english: Yes, I have a reservation for two nights.
        distractors:
          - script: হ্যাঁ, দুটো ঘরের বুকিং আছে।
            english: Yes, I have a reservation for two rooms.
      - speaker: receptionist
        script: পেয়েছি। এখানে সই করুন। আপনার ঘর পাঁচ তলায়।
        english: Found it. Sign here. Your room is on the fifth floor.
      - intent: Say that you have a lot of luggage and ask for the second floor
        word: tola_floor
        sentence:
          script: অনেক মালপত্র। দোতলায় ঘর হবে?
          english: I have a lot of luggage. Would you have a room on the second floor?
        distractors:
          - script: অনেক মালপত্র। চার তলায় ঘর হবে?
            english: I have a lot of luggage. Would you have a room on the fourth floor?
      - speaker: receptionist
        script: একটা আছে, তবে ওই ঘরে এসি নেই।
        english: There is one, but that room has no air conditioning.
      - intent: Say that you can do without it
        word: esi
        sentence:
          script: এসি লাগবে না, পাখা থাকলেই হবে।
          english: I don’t need air conditioning; a fan will do.
        distractors:
          - script: এসি লাগবেই, শুধু পাখায় হবে না।
            english: I must have air conditioning; just a fan won’t do.
