id: decline_politely
title: No, thank you
goal: Turn down an offer without giving offense.
grammar: [laga]
tip:
  title: Refuse with lagbe na.
  text: '*lagbe* means “will be needed,” and *lagbe na* is the everyday “no, thanks.” The verb agrees with the thing, so it stays the same whoever needs it, and the person takes the possessive: *amar chini lagbe na*, “I don’t need sugar.”'
words:
  - id: laga
    script: লাগা
    romanization: laga
    english: to be needed, to feel
    partOfSpeech: verb
    searchTerms: [need, take]
    usageNote: Needs, even present ones, use the future *lagbe*. It also tells how much time or money something takes.
    culturalNote: A calm *lagbe na* is all it takes to turn down a street vendor. At a family table, expect to say it more than once.
    examples:
      - id: decline_politely_anything_else
        script: আর কিছু লাগবে?
        english: Do you need anything else?
      - script: একটু সময় লাগবে।
        english: It will take a little time.
  - id: dorkar
    script: দরকার
    romanization: dôrkar
    english: need
    partOfSpeech: noun
    synonyms: [laga]
    usageNote: 'It needs no verb: *amar ṭaka dôrkar*, “I need money.” The negative is *dôrkar nei*.'
    culturalNote: Arrive with a gift and your host will protest *er ki dôrkar chhilo?*, “what need was there for this?” Hand it over anyway.
    examples:
      - script: আমার একটা ব্যাগ দরকার।
        english: I need a bag.
      - id: decline_politely_no_need
        script: না না, কোনো দরকার নেই।
        english: No, no, there’s no need at all.
  - id: naki
    script: নাকি
    romanization: naki
    english: or (in questions), is it so?
    partOfSpeech: conjunction
    usageNote: 'Put it between the choices in a question. At the end of a sentence it checks a guess: *bêsto naki?*, “busy, are you?”'
    culturalNote: It also flags gossip. *o naki jabe* means “I hear she’s going,” and leaves the speaker blameless if she isn’t.
    examples:
      - id: decline_politely_tea_or_coffee
        script: চা খাবেন, নাকি কফি?
        english: Will you have tea or coffee? (polite)
      - script: তুমি ব্যস্ত নাকি?
        english: Busy, are you? (familiar)
  - id: kofi
    script: কফি
    romanization: kôfi
    english: coffee
    partOfSpeech: noun
    usageNote: 'Like tea, it is “eaten” with *khawa* and counted in cups: *êk kap kôfi*.'
    culturalNote: At home it usually means instant coffee with milk and sugar. Kolkata’s Coffee House on College Street is known more for its long conversations than for the drink.
    examples:
      - script: এক কাপ কফি দিন@dewa।
        english: A cup of coffee, please.
      - script: আমি কফি খাই না।
        english: I don’t drink coffee.
  - id: shotti
    script: সত্যি
    romanization: shotti
    english: really, true
    partOfSpeech: adverb
    usageNote: 'Before an adjective it means “really.” Alone, with a rising voice, it shows surprise: *shotti?*'
    culturalNote: A first refusal of food is taken for politeness, so add *shotti* when you do mean it. Children seal a promise with *tin shotti*, “three truths.”
    examples:
      - script: মাছটা সত্যি দারুণ!
        english: The fish is really wonderful!
      - script: খবরটা কি সত্যি?
        english: Is the news true?
  - id: beshi
    script: বেশি
    romanization: beshi
    english: much, more, too much
    partOfSpeech: adjective
    synonyms: [ar, aro, onek]
    usageNote: 'Context decides between “more” and “too much.” With a negative it means “not much”: *beshi shômoy nei*.'
    culturalNote: Say *beshi na*, “not much,” before the serving spoon lands, since hosts tend to give more than you ask for.
    examples:
      - id: decline_politely_not_much_rice
        script: বেশি ভাত দেবেন না।
        english: Please don’t give me too much rice.
      - script: আমার বেশি সময় নেই।
        english: I don’t have much time.
  - id: koto
    script: কত
    romanization: kôto
    english: how much
    partOfSpeech: adjective
    synonyms: [koy]
    usageNote: It asks about amounts, and alone it asks a price. For a few countable things use *kôy*.
    culturalNote: It exclaims as well as asks. Visiting relatives greet a child with *kôto bôṛo hoye gechho!*, “how big you’ve grown!”
    examples:
      - id: decline_politely_how_much_money
        script: কত টাকা লাগবে?
        english: How much money will it take?
      - script: এখানে কত লোক!
        english: What a lot of people there are here!
exercises:
  - { type: listening, word: shotti, distractors: [abar, ekhon, pore] }
  - { type: flashcard, word: laga }
  - { type: matching, words: [dorkar, naki, shotti, beshi, koto] }
  - type: multipleChoice
    sentence: decline_politely_tea_or_coffee
    words: [naki, kofi]
    distractors:
      - script: চা খাবেন, নাকি দুধ?
        english: Will you have tea or milk? (polite)
      - script: কফি নেই, চা খাবেন?
        english: There’s no coffee; will you have tea? (polite)
      - script: কখন কফি খাবেন?
        english: What time will you have coffee? (polite)
  - type: listening
    sentence: decline_politely_how_much_money
    words: [koto, laga]
    distractors:
      - script: কত সময় লাগবে?
        english: How much time will it take?
      - decline_politely_anything_else
      - script: বেশি টাকা লাগবে না।
        english: It won’t take much money.
  - type: fillBlank
    sentence:
      script: আমার চিনি@chini লাগবে না।
      english: I don’t need sugar.
    words: [laga]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: fillBlank
    sentence: decline_politely_no_need
    words: [dorkar]
    gap: নেই
    distractors: [নই, নন]
  - type: sentenceBuilding
    sentence: decline_politely_not_much_rice
    words: [beshi]
    placedTileCount: 1
    spareTiles: [দেব, কত]
  - type: sentenceBuilding
    sentence:
      script: আমার এক কাপ কফি লাগবে।
      english: I need a cup of coffee.
    words: [laga, kofi]
    placedTileCount: 2
    spareTiles: [লাগব]
  - type: dialogue
    setting: The end of lunch at Salma’s table
    turns:
      - speaker: salma
        script: স্যাম, আর একটু ভাত দিই?
        english: Sam, shall I give you a little more rice?
      - intent: Say you don’t need any more
        word: laga
        sentence:
          script: না, আর লাগবে না।
          english: No, I don’t need any more.
        distractors:
          - script: জি, আর একটু লাগবে।
            english: Yes, I need a little more.
      - speaker: salma
        script: তাহলে একটা মাছ? বেশি না, ছোট একটা।
        english: A piece of fish, then? Not much, just a small one.
      - intent: Insist that you really can’t manage more
        word: shotti
        sentence:
          script: সত্যি আর পারব না!
          english: I really can’t manage any more!
        distractors:
          - script: সত্যি আরও খেতে চাই!
            english: I really want to eat more!
      - speaker: salma
        script: আচ্ছা, আচ্ছা। তাহলে চা, নাকি কফি?
        english: All right, all right. Tea or coffee, then?
      - intent: Choose coffee without sugar
        word: kofi
        sentence:
          script: কফি। চিনি@chini লাগবে না।
          english: Coffee. I don’t need sugar.
        distractors:
          - script: কফি। দুধ লাগবে না।
            english: Coffee. I don’t need milk.
          - script: কফি। চিনি@chini বেশি দেবেন।
            english: Coffee. Please put in extra sugar.
