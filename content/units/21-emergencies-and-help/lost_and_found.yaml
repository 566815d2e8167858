id: lost_and_found
title: I’ve lost my wallet
goal: Say what you have lost and where you looked.
grammar: []
tip:
  title: Did you lose it, or did it get lost?
  text: 'After an *-e* form, *fêla* marks an act as complete, often by accident: *chabi hariye felechhi* is “I’ve gone and lost the key.” With *jawa*, the thing does it by itself: *chabi hariye gechhe*. Add *-o* to the *-e* form for a vain effort: *khũjeo paini*, “I looked but didn’t find it.”'
words:
  - id: harano
    script: হারানো
    romanization: harano
    english: to lose
    partOfSpeech: verb
    searchTerms: [lost]
    usageNote: 'It usually comes with a helper: *hariye felechhi* is “I’ve lost it,” while *hariye gechhi* is “I’m lost.”'
    culturalNote: At big fairs and puja grounds, loudspeakers call out the names of lost children and companions. Agree on a meeting place before you join the crowd.
    examples:
      - id: lost_and_found_harano_1
        script: আমি চাবিটা হারিয়ে ফেলেছি।
        english: I’ve lost the key.
      - script: বাচ্চাটা মেলায় হারিয়ে গিয়েছিল।
        english: The child got lost at the fair.
  - id: khoja
    script: খোঁজা
    romanization: khõja
    english: to look for
    partOfSpeech: verb
    searchTerms: [search]
    usageNote: It needs no word for “for.” To find something after a search is *khũje pawa*.
    culturalNote: Pause in a lane looking lost and someone will ask *kake khũjchhen?*, “who are you looking for?” A family’s name often gets you there faster than a house number.
    examples:
      - script: আপনি কী খুঁজছেন?
        english: What are you looking for? (polite)
      - id: lost_and_found_khoja_2
        script: চশমাটা খুঁজে পাচ্ছি না।
        english: I can’t find my glasses.
  - id: manibeg
    script: মানিব্যাগ
    romanization: manibêg
    english: wallet
    partOfSpeech: noun
    usageNote: Although it comes from “money bag,” it is an ordinary wallet. A plain *bêg* would be understood as a handbag or a backpack.
    culturalNote: Many people keep small bills in a separate pocket for fares and tea, so that the wallet stays out of sight in a crowd.
    examples:
      - script: আমার মানিব্যাগ হারিয়ে গেছে।
        english: My wallet is lost.
      - script: মানিব্যাগে দুটো কার্ড ছিল।
        english: There were two cards in the wallet.
  - id: fela
    script: ফেলা
    romanization: fêla
    english: to drop, to leave behind
    partOfSpeech: verb
    searchTerms: [throw]
    usageNote: '*fele asha* is to leave something behind, and *fele dewa* is to throw it away. Mixing them up can alarm your listener.'
    culturalNote: Many children are taught never to throw away rice. Take a small helping first, since more will certainly be offered.
    examples:
      - id: lost_and_found_fela_1
        script: ফোনটা বাসে ফেলে@fele এসেছি।
        english: I left my phone on the bus.
      - script: টিকিটটা ফেলে@fele দেবেন না।
        english: Don’t throw the ticket away. (polite)
  - id: bodhhoy
    script: বোধহয়
    romanization: bodhhôy
    english: probably
    partOfSpeech: adverb
    synonyms: [hoyto]
    usageNote: Slip it in after the subject or at the start. It gives your best guess, a little surer than *hôyto*.
    culturalNote: It also softens a correction. Telling an elder that they have *bodhhôy* made a mistake leaves room for you to be wrong.
    examples:
      - script: বোধহয় বৃষ্টি হবে।
        english: It’s probably going to rain.
      - script: আপনি বোধহয় ভুল করছেন।
        english: I think you may be mistaken. (polite)
  - id: poket
    script: পকেট
    romanization: pôkeṭ
    english: pocket
    partOfSpeech: noun
    usageNote: “In the pocket” is *pôkeṭe*. A pickpocket is a *pôkeṭmar*.
    culturalNote: Crowded buses and local trains often carry warnings about pickpockets. *pôkeṭ khali*, “empty pocket,” is the usual complaint at the end of the month.
    examples:
      - script: চাবি তো তোমার পকেটেই আছে!
        english: The key is right there in your pocket! (familiar)
      - id: lost_and_found_poket_2
        script: এই জামায় পকেট নেই।
        english: This shirt has no pocket.
exercises:
  - type: multipleChoice
    word: manibeg
    optionLanguage: bengali
    distractors: [chabi, choshma, pasport]
  - type: flashcard
    word: harano
  - type: listening
    sentence: lost_and_found_poket_2
    words: [poket]
    distractors:
      - script: এই জামায় পকেট আছে।
        english: This shirt has a pocket.
      - script: এই পকেটে কিছু নেই।
        english: There’s nothing in this pocket.
      - script: এই জামার পকেট ছোট।
        english: This shirt’s pocket is small.
  - type: matching
    words: [khoja, fela, bodhhoy, harano, poket]
  - type: listening
    sentence: lost_and_found_fela_1
    words: [fela]
    distractors:
      - script: ফোনটা ট্রেনে ফেলে@fele এসেছি।
        english: I left my phone on the train.
      - script: ফোনটা বাসে খুঁজে পেয়েছি।
        english: I found my phone on the bus.
      - script: ব্যাগটা বাসে ফেলে@fele এসেছি।
        english: I left my bag on the bus.
  - type: fillBlank
    sentence: lost_and_found_harano_1
    words: [harano]
    gap: ফেলেছি
    distractors: [ফেলেছেন, ফেলেছে]
  - type: sentenceBuilding
    sentence: lost_and_found_khoja_2
    words: [khoja]
    placedTileCount: 1
    spareTiles: [পাচ্ছেন]
  - type: multipleChoice
    sentence:
      script: মানিব্যাগটা বোধহয় হোটেলে আছে।
      english: The wallet is probably at the hotel.
    words: [bodhhoy]
    distractors:
      - script: মানিব্যাগটা অবশ্যই হোটেলে আছে।
        english: The wallet is definitely at the hotel.
      - script: মানিব্যাগটা বোধহয় পকেটে আছে।
        english: The wallet is probably in my pocket.
      - script: মানিব্যাগটা তো হোটেলে নেই।
        english: But the wallet isn’t at the hotel.
  - type: fillBlank
    sentence:
      script: পকেটে অনেক খুঁজেও পাইনি।
      english: I searched and searched my pocket but didn’t find it.
    words: [poket]
    gap: পাইনি
    distractors: [পেয়েছি, পাননি]
  - type: dialogue
    setting: Outside a tea stall with Tanvir
    turns:
      - speaker: tanvir
        script: কী হলো? কী খুঁজছ?
        english: What’s the matter? What are you looking for?
      - intent: Say that you have lost your wallet
        word: harano
        sentence:
          script: মানিব্যাগটা হারিয়ে ফেলেছি।
          english: I’ve lost my wallet.
        distractors:
          - script: মানিব্যাগটা খুঁজে পেয়েছি।
            english: I’ve found my wallet.
          - script: পাসপোর্টটা হারিয়ে ফেলেছি।
            english: I’ve lost my passport.
      - speaker: tanvir
        script: সব পকেটে দেখেছ? শেষ কখন হাতে নিয়েছিলে?
        english: Have you checked all your pockets? When did you last have it in your hand?
      - intent: Say that you probably left it in the shop
        word: fela
        sentence:
          script: বোধহয় দোকানে ফেলে@fele এসেছি।
          english: I probably left it in the shop.
        distractors:
          - script: বোধহয় রিকশায় ফেলে@fele এসেছি।
            english: I probably left it in the rickshaw.
      - speaker: tanvir
        script: ওই দেখো@dêkho, দোকানের ছেলেটা ওটা নিয়ে আসছে! এবার কিন্তু আমাকে শিঙাড়া খাওয়াতে হবে।
        english: Look, the boy from the shop is bringing it! Now you have to treat me to a samosa.
