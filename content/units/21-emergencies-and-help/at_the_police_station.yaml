id: at_the_police_station
title: At the police station
goal: Report a theft.
grammar: []
tip:
  title: A theft “happens” to your things.
  text: 'When you don’t know who did it, make the stolen thing the subject: *amar fon churi hoyechhe*, “my phone has been stolen.” Use *churi kôra* only when the thief is the subject: *keu fonṭa churi korechhe*. The pair works like *shesh hôwa* and *shesh kôra*.'
words:
  - id: thana
    script: থানা
    romanization: thana
    english: police station
    partOfSpeech: noun
    usageNote: “At” or “to the station” is *thanay*. The word also names the area that a police station covers, so it turns up in addresses.
    culturalNote: Go to the one that covers the place where it happened. A lost item is recorded in the general diary, or “GD,” and you will need your copy to replace documents.
    examples:
      - script: থানাটা কোন দিকে?
        english: Which way is the police station?
      - script: আমার <সাথে|সঙ্গে> একটু থানায় যাবেন?
        english: Would you go to the police station with me? (polite)
  - id: churi
    script: চুরি
    romanization: churi
    english: theft
    partOfSpeech: noun
    searchTerms: [steal, stolen]
    usageNote: '*churi hôwa* is to be stolen, and *churi kôra* is to steal. Keep the *r* light: *chuṛi* is a bangle.'
    culturalNote: Theft on a brazen scale, such as embezzlement, is called *pukur churi*, stealing the whole pond.
    examples:
      - script: আমার ফোন চুরি হয়ে গেছে।
        english: My phone has been stolen.
      - script: <বিড়ালটা|বেড়ালটা> মাছ চুরি করেছে।
        english: The cat has stolen the fish.
  - id: chor
    script: চোর
    romanization: chor
    english: thief
    partOfSpeech: noun
    usageNote: Catch one with *chor dhôra*. The vowel is a closed *o*; *chôr* is a river island.
    culturalNote: A cry of *chor!* can draw an angry crowd within seconds, so never shout it as a joke or on a guess.
    examples:
      - id: at_the_police_station_chor_1
        script: পুলিশ চোরটাকে ধরেছে।
        english: The police have caught the thief.
      - script: কাল রাতে বাড়িতে চোর ঢুকেছিল।
        english: A thief got into the house last night.
  - id: palano
    script: পালানো
    romanization: palano
    english: to run away
    partOfSpeech: verb
    searchTerms: [escape]
    usageNote: 'It usually pairs with *jawa*: *paliye gechhe*, “he’s run off.” *skul palano* is skipping school.'
    culturalNote: 'A proverb mocks hindsight: *chor palale buddhi baṛe*, “once the thief has fled, everyone gets wiser.”'
    examples:
      - id: at_the_police_station_palano_1
        script: লোকটা ব্যাগ নিয়ে পালিয়ে গেছে।
        english: The man has run off with the bag.
      - script: ছোটবেলায় স্কুল পালাতাম।
        english: I used to skip school as a child.
  - id: obhijog
    script: অভিযোগ
    romanization: obhijog
    english: complaint
    partOfSpeech: noun
    usageNote: 'Make one with *obhijog kôra*. The person you accuse takes the possessive and *name*: *tar name obhijog*.'
    culturalNote: The police will want it in writing, and an officer or a friend can help with the wording. Ask for a stamped copy before you leave.
    examples:
      - id: at_the_police_station_obhijog_1
        script: আমি একটা অভিযোগ করতে চাই।
        english: I want to make a complaint.
      - script: আমার কোনো অভিযোগ নেই।
        english: I have no complaints.
  - id: dutabash
    script: দূতাবাস
    romanization: dutabash
    english: embassy
    partOfSpeech: noun
    usageNote: 'Put the country first, in the possessive: *japaner dutabash*. English “embassy” is widely understood too.'
    culturalNote: Dhaka’s embassies cluster in Baridhara and Gulshan; those of Commonwealth countries such as Canada are called high commissions. Embassies to India are in Delhi, so in Kolkata look for a consulate or a deputy high commission.
    examples:
      - id: at_the_police_station_dutabash_1
        script: আমাকে দূতাবাসে ফোন করতে হবে।
        english: I have to call the embassy.
      - script: জাপানের দূতাবাস কোথায়?
        english: Where is the Japanese embassy?
exercises:
  - type: flashcard
    word: thana
  - type: multipleChoice
    word: dutabash
    distractors: [hashpatal, jadughor, eyarport]
  - type: listening
    word: chor
    distractors: [pulish, jatri, raja]
  - type: matching
    words: [churi, palano, obhijog, thana, chor]
  - type: multipleChoice
    sentence: at_the_police_station_palano_1
    words: [palano]
    distractors:
      - script: লোকটা ব্যাগ ফেলে@fele পালিয়ে গেছে।
        english: The man has run off, leaving the bag behind.
      - script: লোকটা ব্যাগ নিয়ে থানায় গেছে।
        english: The man has gone to the police station with the bag.
      - script: লোকটা ব্যাগ ফেরত দিয়েছে।
        english: The man has given the bag back.
  - type: fillBlank
    sentence:
      script: আমার পাসপোর্ট চুরি হয়েছে।
      english: My passport has been stolen.
    words: [churi]
    gap: হয়েছে
    distractors: [করেছি, হয়েছি]
  - type: sentenceBuilding
    sentence: at_the_police_station_obhijog_1
    words: [obhijog]
    placedTileCount: 2
    spareTiles: [চান]
  - type: listening
    sentence: at_the_police_station_chor_1
    words: [chor]
    distractors:
      - script: পুলিশ চোরটাকে খুঁজছে।
        english: The police are looking for the thief.
      - script: পুলিশ ব্যাগটা পেয়েছে।
        english: The police have found the bag.
      - script: পুলিশ চোরটাকে দেখেনি।
        english: The police didn’t see the thief.
  - type: fillBlank
    sentence: at_the_police_station_dutabash_1
    words: [dutabash]
    gap: আমাকে
    distractors: [আমি, আমরা]
  - type: dialogue
    setting: At the duty officer’s desk
    turns:
      - speaker: officer
        script: বসুন। বলুন, কী সমস্যা?
        english: Have a seat. Tell me, what’s the problem?
      - intent: Say that your bag was stolen on the bus
        word: churi
        sentence:
          script: বাসে আমার ব্যাগ চুরি হয়েছে।
          english: My bag was stolen on the bus.
        distractors:
          - script: বাসে আমার ব্যাগ ফেলে@fele এসেছি।
            english: I left my bag on the bus.
      - speaker: officer
        script: চোরকে দেখেছেন? দেখলে চিনতে পারবেন?
        english: Did you see the thief? Would you recognize him if you saw him?
      - intent: Say no, he ran off into the crowd
        word: palano
        sentence:
          script: না, ভিড়ের মধ্যে পালিয়ে গেল।
          english: No, he ran off into the crowd.
        distractors:
          - script: হ্যাঁ, থানার সামনে দাঁড়িয়ে আছে।
            english: Yes, he’s standing in front of the police station.
      - speaker: officer
        script: অভিযোগটা লিখে সই করুন। ব্যাগে পাসপোর্ট ছিল না তো?
        english: Write out the complaint and sign it. Your passport wasn’t in the bag, was it?
      - intent: Say that it was, and that you will tell the embassy today
        word: dutabash
        sentence:
          script: ছিল। আজই দূতাবাসে জানাব।
          english: It was. I’ll inform the embassy today.
        distractors:
          - script: ছিল না। ওটা হোটেলেই আছে।
            english: It wasn’t. It’s at the hotel.
          - script: ছিল। কালই দূতাবাসে জানিয়েছি।
            english: It was. I informed the embassy just yesterday.
