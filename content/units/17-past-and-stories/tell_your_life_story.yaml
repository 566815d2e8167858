id: tell_your_life_story
title: Your life story
goal: Say where you were born and how life went on.
grammar: []
tip:
  title: Life events belong to you.
  text: 'Birth and marriage “happen” to a person, who takes the possessive: *amar biye hoyechhe*, “I got married.” For a birthplace you need no verb at all, as in *amar jônmo lônḍone*, “I was born in London.” Growing up is *bôṛo hôwa*, “becoming big,” and takes plain *ami*.'
words:
  - id: jonmo
    script: জন্ম
    romanization: jônmo
    english: birth
    partOfSpeech: noun
    searchTerms: [born]
    usageNote: Say “my birth” and then the place or time with *-e*. Add *hoyechhilo* if you want a full verb.
    culturalNote: Where you were born and where you are “from” can differ. Someone born in Dhaka or Kolkata may still name the district of their grandparents as home.
    examples:
      - id: tell_your_life_story_jonmo_1
        script: আমার জন্ম লন্ডনে।
        english: I was born in London.
      - script: আপনার জন্ম কোথায়?
        english: Where were you (polite) born?
  - id: jibon
    script: জীবন
    romanization: jibon
    english: life
    partOfSpeech: noun
    usageNote: '*jibone* means “in my life,” and with a negative verb “never.” *shara jibon* is “all one’s life.”'
    culturalNote: Friends use *jiboneo na!*, “not in this life!”, as a dramatic refusal of anything from a cold bath to a bitter vegetable.
    examples:
      - script: গ্রামের জীবন আমার ভালো লাগে।
        english: I like village life.
      - script: জীবনে এত ঝাল খাইনি!
        english: I’ve never eaten anything so spicy in my life!
  - id: shohor
    script: শহর
    romanization: shôhor
    english: city, town
    partOfSpeech: noun
    usageNote: 'It covers both towns and cities and can follow the name: *ḍhaka shôhor*. Its usual opposite is *gram*.'
    culturalNote: Many districts share a name with their main town, so people add *shôhor* to show that they mean the town itself.
    examples:
      - id: tell_your_life_story_shohor_1
        script: আমি ছোট শহরে বড় হয়েছি।
        english: I grew up in a small town.
      - script: কলকাতা শহরটা কেমন লাগছে?
        english: How are you liking the city of Kolkata?
  - id: bidesh
    script: বিদেশ
    romanization: bidesh
    english: abroad, foreign country
    partOfSpeech: noun
    usageNote: It is *desh* with a prefix that means “away.” Living abroad is *bideshe thaka*, and a foreigner is a *bideshi*.
    culturalNote: Many families have someone working or studying abroad. Sylhet has especially old ties with Britain, where it is the ancestral home of most British Bangladeshis.
    examples:
      - id: tell_your_life_story_bidesh_1
        script: আমার বোন বিদেশে থাকে।
        english: My sister lives abroad.
      - script: উনি কখনো বিদেশে যাননি।
        english: He has never been abroad.
  - id: biye
    script: বিয়ে
    romanization: biye
    english: wedding, marriage
    partOfSpeech: noun
    usageNote: '*biye kôra* is to marry, with *-ke* on the spouse. Parents “give” a child’s marriage, with *dewa*.'
    culturalNote: Asking whether you are married is ordinary small talk, even on a first meeting. If you are not, an aunt may offer to fix that.
    examples:
      - id: tell_your_life_story_biye_1
        script: আপনাদের বিয়ে কবে হয়েছিল?
        english: When did you two (polite) get married?
      - script: মিতা অমিতকে বিয়ে করেছে।
        english: Mita married Amit.
  - id: mara_jawa
    script: মারা যাওয়া
    romanization: mara jawa
    english: to die, to pass away
    partOfSpeech: verb
    usageNote: 'Only *jawa* changes, and elders keep their polite ending: *mara gechhen*. The bare verb *môra* is too blunt for a person you respect.'
    culturalNote: Gentler still is *uni ar nei*, “he is no more.” Muslims respond to the news with a short Arabic verse, and in every community neighbors visit the family without waiting to be asked.
    examples:
      - id: tell_your_life_story_mara_jawa_1
        script: ওর বাবা গত বছর মারা গেছেন।
        english: Her father passed away last year.
      - script: উনি কবে মারা গেলেন?
        english: When did he pass away?
exercises:
  - { type: flashcard, word: jonmo }
  - { type: multipleChoice, word: shohor, distractors: [gram, desh, math] }
  - { type: matching, words: [jibon, bidesh, biye, mara_jawa, jonmo] }
  - type: listening
    sentence: tell_your_life_story_bidesh_1
    words: [bidesh]
    distractors:
      - script: আমার বোন শহরে থাকে।
        english: My sister lives in the city.
      - script: আমার ভাই বিদেশে থাকত।
        english: My brother used to live abroad.
      - script: আমার বোন বিদেশে যাবে।
        english: My sister will go abroad.
  - type: fillBlank
    sentence: tell_your_life_story_jonmo_1
    words: [jonmo]
    gap: আমার
    distractors: [আমি, আমাকে, আমরা]
  - { type: listening, word: jibon, distractors: [jinish, jonmo, janala] }
  - type: multipleChoice
    sentence: tell_your_life_story_mara_jawa_1
    words: [mara_jawa]
    distractors:
      - script: ওর বাবা গত বছর বিদেশে গেছেন।
        english: Her father went abroad last year.
      - script: ওর মা গত মাসে মারা গেছেন।
        english: Her mother passed away last month.
      - script: ওর বাবা গত বছর অসুস্থ ছিলেন।
        english: Her father was sick last year.
  - type: fillBlank
    sentence: tell_your_life_story_biye_1
    words: [biye]
    gap: কবে
    distractors: [কোথায়, কেন, কীভাবে]
  - type: sentenceBuilding
    sentence: tell_your_life_story_shohor_1
    words: [shohor]
    placedTileCount: 2
    spareTiles: [হয়েছেন, শহরের]
  - type: dialogue
    setting: Bimal settles in for a long chat over tea
    turns:
      - speaker: bimal
        script: তোমার কথা@kotha বলো। কোথায় বড় হয়েছ?
        english: Tell me about yourself. Where did you grow up?
      - intent: Say you were born in a village in Canada but grew up in the city
        word: jonmo
        script: জন্ম কানাডার একটা গ্রামে, কিন্তু বড় হয়েছি শহরে।
        english: I was born in a village in Canada, but I grew up in the city.
        distractors:
          - script: জন্ম কানাডার একটা শহরে, কিন্তু বড় হয়েছি গ্রামে।
            english: I was born in a city in Canada, but I grew up in a village.
      - speaker: bimal
        script: আমার জন্ম শিলিগুড়িতে। তারপর পুরো জীবনটাই ট্রেনে কাটালাম।
        english: I was born in Siliguri. After that I spent my whole life on trains.
      - intent: Ask when he got married
        word: biye
        script: আপনার বিয়ে কবে হয়েছিল?
        english: When did you (polite) get married?
        distractors:
          - script: আপনার বিয়ে কোথায় হয়েছিল?
            english: Where did you (polite) get married?
          - script: আপনার জন্ম কবে হয়েছিল?
            english: When were you (polite) born?
      - speaker: bimal
        script: প্রায় চল্লিশ বছর আগে। সেদিনও ট্রেন দেরি করেছিল!
        english: Almost forty years ago. The train was late that day too!
