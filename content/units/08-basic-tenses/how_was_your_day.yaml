id: how_was_your_day
title: How was your day?
goal: Say where you were and what you did.
grammar: [simple_past]
tip:
  title: Tell what happened with an “l” ending.
  text: 'The simple past ends in *-lam* for *ami*, *-le* for *tumi*, *-len* for *apni* and *-lo* for *o*: *korlam*, *korle*, *korlen*, *korlo*. It suits recent events and telling things in order; “went” and “came” are the irregular *gelam* and *elam*. The past also needs a word for “was,” so *ami bêsto* becomes *ami bêsto chhilam*.'
words:
  - id: goto
    script: গত
    romanization: gôto
    english: last, past
    partOfSpeech: adjective
    forms:
      - { script: গতকাল, romanization: gôtokal, english: yesterday }
    usageNote: 'It stands before a time word: *gôto shôptahe*, “last week.” The last one in a series is *shesh* instead.'
    culturalNote: Plain *kal* is enough for “yesterday,” since the verb shows the direction. The explicit *gôtokal* is everyday speech in Bangladesh and sounds a little more formal in Kolkata.
    examples:
      - script: গত সপ্তাহে ঢাকায় ছিলাম।
        english: I was in Dhaka last week.
      - script: গতকাল অফিস বন্ধ ছিল।
        english: The office was closed yesterday.
  - id: sharadin
    script: সারাদিন
    romanization: sharadin
    english: all day
    partOfSpeech: adverb
    usageNote: '*shara* means “whole,” and the word needs no ending. “All night” is built the same way: *shara rat*.'
    culturalNote: It is a favorite for fond exaggeration. A parent’s *sharadin shudhu khêla!*, “nothing but play all day,” may refer to half an hour.
    examples:
      - id: how_was_your_day_busy_all_day
        script: সারাদিন ব্যস্ত ছিলাম।
        english: I was busy all day.
      - script: সারাদিন কী করলে?
        english: What did you do all day? (familiar)
  - id: klanto
    script: ক্লান্ত
    romanization: klanto
    english: tired
    partOfSpeech: adjective
    usageNote: 'Say *ami klanto*, or, for the feeling, *klanto lagchhe*. Being sleepy is different: *ghum peyechhe*.'
    culturalNote: Telling someone that they look tired is a way of showing care. It usually comes with tea or an order to lie down.
    examples:
      - script: আজ খুব ক্লান্ত লাগছে।
        english: I feel very tired today.
      - script: আপনি ক্লান্ত, একটু বসুন।
        english: You’re tired, sit down for a bit. (polite)
  - id: moja
    script: মজা
    romanization: môja
    english: fun
    partOfSpeech: noun
    usageNote: 'Fun “happens”: *khub môja holo*. *môja kôra* is to have fun or to joke, and *môjar* means “funny.”'
    culturalNote: In Bangladesh it is also the everyday word for tasty, so *khub môja hoyechhe* delights a cook. In Kolkata, praise food with *darun* instead.
    examples:
      - script: খুব মজা হলো!
        english: It was great fun!
      - script: আমি তো মজা করছি!
        english: I’m only joking!
  - id: hata
    script: হাঁটা
    romanization: hãṭa
    english: to walk
    partOfSpeech: verb
    usageNote: The first vowel is nasal in every form. It names the activity; going somewhere on foot is *hẽṭe jawa*.
    culturalNote: Parks fill with walkers soon after dawn, around Dhanmondi Lake in Dhaka as at Rabindra Sarobar in Kolkata. Regulars often finish with tea together.
    examples:
      - script: আজ অনেক হাঁটলাম।
        english: I walked a lot today.
      - script: বাবা রোজ সকালে হাঁটেন।
        english: Dad takes a walk every morning.
  - id: tokhon
    script: তখন
    romanization: tôkhon
    english: at that time
    partOfSpeech: adverb
    synonyms: [tahole, tarpor, tai]
    searchTerms: [then]
    usageNote: 'It belongs to a rhyming set: *êkhon* (now), *kôkhon* (when), *tôkhon* (then). For the next step in a story, use *tarpôr*.'
    culturalNote: Older relatives set *tôkhon* against *êkhon* whenever the talk turns to prices, traffic or the taste of fish.
    examples:
      - id: how_was_your_day_where_then
        script: তখন তুমি কোথায় ছিলে?
        english: Where were you at that time? (familiar)
      - script: বিকেলে আসুন, তখন কথা হবে।
        english: Come in the late afternoon, and we’ll talk then. (polite)
  - id: shekhane
    script: সেখানে
    romanization: shekhane
    english: there (place mentioned)
    partOfSpeech: adverb
    synonyms: [okhane]
    forms:
      - { script: সেখান, romanization: shekhan, english: there (in “from there”) }
      - { script: সেখানকার, romanization: shekhankar, english: of that place }
      - { script: সেখানেই, romanization: shekhanei, english: in that very place }
    usageNote: It refers back to a place that has just been named. For a place you can point to, use *okhane*.
    culturalNote: You will hear it most in stories and news reports. In relaxed talk, people often let *okhane* do both jobs.
    examples:
      - id: how_was_your_day_many_people
        script: সেখানে অনেক লোক ছিল।
        english: There were a lot of people there.
      - script: সিলেটে যাচ্ছি, সেখানে আমার বন্ধু থাকে।
        english: I’m going to Sylhet. My friend lives there.
exercises:
  - { type: listening, word: klanto, distractors: [besto, toiri, porishkar] }
  - { type: flashcard, word: tokhon }
  - { type: matching, words: [goto, sharadin, moja, hata, shekhane] }
  - type: listening
    sentence: how_was_your_day_busy_all_day
    words: [sharadin]
    distractors:
      - script: সারাদিন ব্যস্ত থাকব।
        english: I’ll be busy all day.
      - script: সারাদিন বাইরে ছিলাম।
        english: I was out all day.
      - script: সকালে ব্যস্ত ছিলাম।
        english: I was busy in the morning.
  - type: multipleChoice
    sentence: how_was_your_day_many_people
    words: [shekhane]
    distractors:
      - script: সেখানে কেউ ছিল না।
        english: There was no one there.
      - script: এখানে অনেক লোক আছে।
        english: There are a lot of people here.
      - script: সেখানে অনেক খাবার ছিল।
        english: There was a lot of food there.
  - type: fillBlank
    sentence: how_was_your_day_where_then
    words: [tokhon]
    gap: ছিলে
    distractors: [ছিলাম, ছিলেন, আছ]
  - type: sentenceBuilding
    sentence:
      script: আমি গত সপ্তাহে ছুটিতে ছিলাম।
      english: I was on vacation last week.
    words: [goto]
    placedTileCount: 2
    spareTiles: [আছি, ছিলেন]
  - type: fillBlank
    sentence:
      script: তারপর আমরা এক ঘণ্টা হাঁটলাম।
      english: After that we walked for an hour.
    words: [hata]
    gap: হাঁটলাম
    distractors: [হাঁটলেন, হাঁটব, হাঁটল]
  - type: sentenceBuilding
    sentence:
      script: মা খুব ক্লান্ত ছিলেন।
      english: Mom was very tired.
    words: [klanto]
    placedTileCount: 1
    spareTiles: [ছিলাম, ব্যস্ত]
  - type: dialogue
    setting: Karim greets you in the evening
    turns:
      - speaker: karim
        script: এই যে, স্যাম! সারাদিন কোথায় ছিলে?
        english: There you are, Sam! Where were you all day?
      - intent: Say you were at Lalbagh and walked a lot
        word: hata
        script: লালবাগে ছিলাম। অনেক হাঁটলাম।
        english: I was at Lalbagh. I walked a lot.
        distractors:
          - script: লালবাগে যাব। অনেক হাঁটব।
            english: I’ll go to Lalbagh. I’ll walk a lot.
          - script: লালবাগে ছিলাম। অনেক খেলাম@khawa।
            english: I was at Lalbagh. I ate a lot.
      - speaker: karim
        script: আজ তো খুব গরম ছিল! কেমন লাগল?
        english: It was so hot today! How did you like it?
      - intent: Say it was great fun but now you are tired
        word: moja
        script: খুব মজা হলো, কিন্তু এখন ক্লান্ত লাগছে।
        english: It was great fun, but now I feel tired.
        distractors:
          - script: খুব দেরি হলো, তাই এখন খারাপ লাগছে।
            english: It got very late, so now I feel bad.
      - speaker: karim
        script: বসো, চা খাও। আমিও সেখানে অনেকবার গিয়েছি। একটা গল্প শুনবে?
        english: Sit down and have some tea. I’ve been there many times myself. Want to hear a story?
