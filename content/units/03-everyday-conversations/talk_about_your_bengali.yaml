id: talk_about_your_bengali
title: I speak a little
goal: Say what you understand and ask what a word means.
grammar: [infinitive]
tip:
  title: 'Two verbs: the first ends in -te.'
  text: 'To say what you can do or want to do, give the action a *-te* ending and follow it with *pari*, “I can,” or *chai*, “I want.” *bangla bolte pari* is “I can speak Bengali,” and *bangla shikhte chai* is “I want to learn Bengali.” Only the last verb changes with the person: *apni bolte paren*.'
words:
  - id: para_be_able_to
    script: পারা
    romanization: para
    english: to be able to
    partOfSpeech: verb
    searchTerms: [can]
    usageNote: 'It follows a verb in *-te*, as in *bolte pari*, “I can speak.” With a language you can skip the other verb: *ami bangla pari*.'
    culturalNote: It asks permission as well. Students and office visitors pause at an open door and say *ashte pari?*, “may I come in?”
    examples:
      - id: talk_about_your_bengali_i_can_speak_a_little_bengali
        script: আমি একটু বাংলা বলতে পারি।
        english: I can speak a little Bengali.
      - id: talk_about_your_bengali_may_i_sit_here
        script: এখানে বসতে পারি?
        english: May I sit here?
  - id: bojha
    script: বোঝা
    romanization: bojha
    english: to understand
    partOfSpeech: verb
    usageNote: The vowel changes in *ami bujhi*, “I understand.” When you have just missed something, the phrase you need is *bujhlam na*, “I didn’t get that.”
    culturalNote: Speakers sprinkle explanations with *bujhlen?*, “you see?” It isn’t a test, and an *acchha* keeps them going.
    examples:
      - script: আমি একটু একটু বুঝি।
        english: I understand a little bit.
      - id: talk_about_your_bengali_do_you_understand_english
        script: আপনি কি ইংরেজি বোঝেন?
        english: Do you understand English? (polite)
  - id: jana
    script: জানা
    romanization: jana
    english: to know (a fact)
    partOfSpeech: verb
    usageNote: Use it for facts and languages, and *chena* for people and places. “I don’t know” is *jani na*.
    culturalNote: News and gossip often open with *janen?* or *jano?*, “you know what?” The right response is an eager *ki?*
    examples:
      - id: talk_about_your_bengali_i_know_his_name
        script: আমি ওর নাম জানি।
        english: I know his name. (familiar)
      - script: দুঃখিত, আমি জানি না।
        english: Sorry, I don’t know.
  - id: shekha
    script: শেখা
    romanization: shekha
    english: to learn
    partOfSpeech: verb
    usageNote: The e turns to i in *shikhi*, “I learn,” and *shikhte*, “to learn.” Use it for skills such as a language, cooking or singing.
    culturalNote: Few foreigners learn Bengali, so even a sentence or two tends to get a delighted response. Expect to be asked where you learned it, and why.
    examples:
      - id: talk_about_your_bengali_i_want_to_learn_bengali
        script: আমি বাংলা শিখতে চাই।
        english: I want to learn Bengali.
      - script: তুলি@name গান@gan শেখে।
        english: Tuli takes singing lessons.
  - id: chawa
    script: চাওয়া
    romanization: chawa
    english: to want
    partOfSpeech: verb
    usageNote: Put a noun or a verb in *-te* before *chai*, “I want.” It also means “to ask for.”
    culturalNote: “I want tea” sounds demanding at someone’s table. Guests say *cha khabo*, “I’ll have tea,” and keep *chai* for wishes and plans.
    examples:
      - id: talk_about_your_bengali_what_would_you_like_to_eat
        script: আপনি কী খেতে চান?
        english: What would you like to eat? (polite)
      - script: আমি এখানে থাকতে চাই।
        english: I want to stay here.
  - id: mane
    script: মানে
    romanization: mane
    english: meaning, I mean
    partOfSpeech: noun
    usageNote: Say any word and add *mane ki?* to ask what it means. For something you can point to, ask *eṭar mane ki?*
    culturalNote: It is also a favorite filler, like “I mean.” A drawn-out *mane* buys you time to find the next word and sounds completely natural.
    examples:
      - id: talk_about_your_bengali_what_does_this_mean
        script: এটার মানে কী?
        english: What does this mean?
      - script: দারুণ মানে খুব ভালো।
        english: “Darun” means very good.
  - id: ingreji
    script: ইংরেজি
    romanization: ingreji
    english: English (language)
    partOfSpeech: noun
    usageNote: “In English” is *ingrejite*. It names the language, while an English person is *ingrej*.
    culturalNote: City speech is full of English words such as “office,” “phone” and “sorry.” If you are stuck for a noun, try the English one inside your Bengali sentence.
    examples:
      - id: talk_about_your_bengali_please_say_it_in_english
        script: একটু ইংরেজিতে বলুন।
        english: Please say it in English. (polite)
      - script: রিনা ভালো ইংরেজি জানে।
        english: Rina knows English well.
exercises:
  - { type: matching, words: [para_be_able_to, bojha, jana, shekha, chawa] }
  - { type: listening, word: ingreji, distractors: [bangla, mane, nam] }
  - type: multipleChoice
    sentence: talk_about_your_bengali_what_does_this_mean
    words: [mane]
    distractors:
      - script: এটার নাম কী?
        english: What is this called?
      - script: এটা কার জন্য?
        english: Who is this for?
      - sit_down_to_eat_what_kind_of_fish_is_this
  - type: listening
    sentence: talk_about_your_bengali_do_you_understand_english
    words: [bojha, ingreji]
    distractors:
      - script: আপনি কি বাংলা বোঝেন?
        english: Do you understand Bengali? (polite)
      - script: আপনি কি ইংরেজি শিখবেন?
        english: Will you learn English? (polite)
      - talk_about_your_bengali_please_say_it_in_english
  - type: fillBlank
    sentence: talk_about_your_bengali_i_can_speak_a_little_bengali
    words: [bola, para_be_able_to]
    gap: বলতে
    distractors: [বলি, বলব]
  - type: fillBlank
    sentence: talk_about_your_bengali_i_know_his_name
    words: [jana]
    gap: জানি
    distractors: [জানে, জানেন]
  - type: sentenceBuilding
    sentence: talk_about_your_bengali_i_want_to_learn_bengali
    words: [shekha, chawa]
    placedTileCount: 1
    spareTiles: [পারি, শিখি]
  - type: fillBlank
    sentence: talk_about_your_bengali_what_would_you_like_to_eat
    words: [chawa]
    gap: চান
    distractors: [চাই, চাও]
  - type: sentenceBuilding
    sentence: talk_about_your_bengali_may_i_sit_here
    words: [para_be_able_to]
    placedTileCount: 1
    spareTiles: [পারেন, বসুন]
  - type: dialogue
    setting: Mita’s mother hears you speak Bengali
    turns:
      - speaker: anjali
        script: আরে, আপনি বাংলা জানেন?
        english: Oh, you know Bengali?
      - intent: Say you can speak a little
        word: para_be_able_to
        script: একটু একটু বলতে পারি।
        english: I can speak a little bit.
        distractors:
          - script: একটু একটু খেতে পারি।
            english: I can eat a little bit.
      - speaker: anjali
        script: বাহ, চমৎকার!
        english: Well, that’s splendid!
      - intent: Ask what that word means
        word: mane
        script: দুঃখিত, এটার মানে কী?
        english: Sorry, what does that mean?
        distractors:
          - script: দুঃখিত, আপনার নাম কী?
            english: Sorry, what’s your name? (polite)
      - speaker: anjali
        script: চমৎকার মানে খুব ভালো।
        english: “Chomotkar” means very good.
      - intent: Say you want to learn more
        word: shekha
        script: আচ্ছা! আমি আরও শিখতে চাই।
        english: I see! I want to learn more.
        distractors:
          - script: আচ্ছা! আমি আরও খেতে চাই।
            english: I see! I want to eat more.
