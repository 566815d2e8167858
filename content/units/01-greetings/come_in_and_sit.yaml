id: come_in_and_sit
title: Come in, sit down
goal: Welcome a guest and ask someone to repeat.
grammar: []
tip:
  title: “Please” is built into the verb.
  text: '*ashun* (“come in”), *boshun* (“have a seat”), *nin* (“take some”) and *bolun* (“say it”) are already polite, so they need no extra word. The verb goes last, and *ekṭu* makes a request gentler still: *ekṭu aste bolun* is “please speak a little more slowly.”'
words:
  - id: asha_come
    script: আসা
    romanization: asha
    english: to come
    partOfSpeech: verb
    forms:
      - { script: আসুন, romanization: ashun, english: please come }
    usageNote: The polite invitation *ashun* means both “come” and “come in.” To a friend, say *esho*, or *asho* as many do in Bangladesh.
    culturalNote: Hosts say it twice at the door, *ashun, ashun*, to show they are glad to see you. Look for a row of shoes, and leave yours there too.
    examples:
      - script: আসুন, আসুন!
        english: Come in, come in! (polite)
      - script: একটু এখানে আসুন।
        english: Please come here a moment. (polite)
  - id: bosha
    script: বসা
    romanization: bôsha
    english: to sit
    partOfSpeech: verb
    forms:
      - { script: বসুন, romanization: boshun, english: please sit }
    usageNote: The vowel shifts from *bôsha* to *boshun* in the polite request. In an office or a clinic, *ekṭu boshun* really means “please wait.”
    culturalNote: A visitor is asked to sit even when they have only come to drop something off. Offering your own seat to an older person is ordinary good manners.
    examples:
      - id: come_in_and_sit_please_sit_here
        script: এখানে বসুন।
        english: Please sit here. (polite)
      - script: আর একটু বসুন।
        english: Please stay a little longer. (polite)
  - id: newa
    script: নেওয়া
    romanization: newa
    english: to take
    partOfSpeech: verb
    forms:
      - { script: নিন, romanization: nin, english: please take }
    usageNote: Name the thing and add *nin* to offer it. As you hand something over, say *ei nin*, “here you are.”
    culturalNote: Take food, gifts and change with your right hand, or with both hands from an elder. Using the left alone is considered impolite.
    examples:
      - id: come_in_and_sit_please_have_a_sweet
        script: মিষ্টি নিন।
        english: Please have a sweet. (polite)
      - id: come_in_and_sit_please_have_a_little_more_tea
        script: আর একটু চা নিন।
        english: Please have a little more tea. (polite)
  - id: bola
    script: বলা
    romanization: bôla
    english: to say, to speak
    partOfSpeech: verb
    searchTerms: [tell]
    forms:
      - { script: বলুন, romanization: bolun, english: please say }
    usageNote: This one verb does the work of “say,” “tell” and “speak.” Its polite request is *bolun*, with the first vowel changed to o.
    culturalNote: Shopkeepers, clerks and anyone picking up the phone may greet you with just *bolun*. It is a courteous “how can I help?”
    examples:
      - id: come_in_and_sit_please_say_it_again
        script: আবার বলুন।
        english: Please say it again. (polite)
      - script: জি, বলুন।
        english: Yes, go ahead. (polite)
  - id: ekhane
    script: এখানে
    romanization: ekhane
    english: here
    partOfSpeech: adverb
    forms:
      - { script: এখানেও, romanization: ekhaneo, english: here too }
      - { script: এখান, romanization: ekhan, english: here (in “from here”), grammar: locative }
      - { script: এখানকার, romanization: ekhankar, english: of this place, grammar: possessive }
      - { script: এখানেই, romanization: ekhanei, english: right here, grammar: emphatic }
    usageNote: It goes before the verb and covers both “here” and “to here.” Its partner is *okhane*, “there,” just as *eṭa* pairs with *oṭa*.
    culturalNote: Rickshaws stop wherever you ask, so passengers call out *ekhane* on reaching the right gate or corner.
    examples:
      - script: আমি এখানে।
        english: I’m here.
      - script: এখানে খুব গরম।
        english: It’s very hot here.
  - id: ektu
    script: একটু
    romanization: ekṭu
    english: a little
    partOfSpeech: adverb
    searchTerms: [a bit]
    usageNote: Before a noun it means “a little” or “some.” Before a request it works like “just” and takes the edge off.
    culturalNote: Bengali speakers reach for *ekṭu* where English speakers say “please.” Be warned that a host’s “just a little” can fill your plate.
    examples:
      - id: come_in_and_sit_please_have_some_water
        script: একটু <পানি|জল> নিন।
        english: Please have some water. (polite)
      - script: চা একটু গরম।
        english: The tea is a little hot.
  - id: abar
    script: আবার
    romanization: abar
    english: again
    partOfSpeech: adverb
    usageNote: 'Put it before the verb to have something repeated: *abar bolun*. On its own, *abar?* is a surprised “again?”'
    culturalNote: Guests are seen off with *abar ashben*, “come again.” Shops and restaurants often put the same words on a sign or a receipt.
    examples:
      - id: come_in_and_sit_please_come_again
        script: আবার আসুন।
        english: Please come again. (polite)
      - script: আবার চা?
        english: Tea again?
  - id: aste
    script: আস্তে
    romanization: aste
    english: slowly, softly
    partOfSpeech: adverb
    usageNote: It means both “slowly” and “quietly,” so *aste bolun* may also get you a softer voice. Doubled to *aste aste*, it means “slowly” or “little by little.”
    culturalNote: Passengers call out *aste!* to a driver on a bumpy road. People will also reassure you that your Bengali will come *aste aste*.
    examples:
      - id: come_in_and_sit_please_speak_a_little_more_slowly
        script: একটু আস্তে বলুন।
        english: Please speak a little more slowly. (polite)
      - script: আস্তে, চা খুব গরম!
        english: Easy, the tea is very hot!
  - id: dukkhito
    script: দুঃখিত
    romanization: dukkhito
    english: sorry
    partOfSpeech: adjective
    usageNote: Say it alone, or as *ami dukkhito* for a fuller apology. To get a stranger’s attention, use *shunun*, “listen,” instead.
    culturalNote: It is on the formal side, and you will meet it in announcements and careful apologies. For a bump in a crowd, most city people just use the English “sorry.”
    examples:
      - id: come_in_and_sit_sorry_please_say_that_again
        script: দুঃখিত, আবার বলুন।
        english: Sorry, please say that again. (polite)
      - id: come_in_and_sit_im_very_sorry
        script: আমি খুব দুঃখিত।
        english: I’m very sorry.
sentences:
  - id: come_in_and_sit_please_come_here
    script: এখানে আসুন।
    english: Please come here. (polite)
exercises:
  - { type: matching, words: [asha_come, bosha, newa, bola] }
  - { type: listening, word: dukkhito, distractors: [dhonnobad, nomoshkar, acchha] }
  - { type: matching, words: [ekhane, ektu, abar, aste] }
  - type: listening
    sentence: come_in_and_sit_please_sit_here
    words: [bosha, ekhane]
    distractors:
      - come_in_and_sit_please_come_here
      - come_in_and_sit_please_say_it_again
      - come_in_and_sit_please_have_a_sweet
  - type: fillBlank
    sentence: come_in_and_sit_please_have_some_water
    words: [newa]
    gap: নিন
    distractors: [বসুন, আসুন]
  - type: multipleChoice
    sentence: come_in_and_sit_please_come_again
    words: [abar, asha_come]
    optionLanguage: bengali
    distractors:
      - come_in_and_sit_please_say_it_again
      - come_in_and_sit_please_come_here
      - script: একটু বসুন।
        english: Please sit for a moment. (polite)
  - type: fillBlank
    sentence: come_in_and_sit_sorry_please_say_that_again
    words: [bola]
    gap: বলুন
    distractors: [বসুন, নিন]
  - type: sentenceBuilding
    sentence: come_in_and_sit_im_very_sorry
    words: [dukkhito]
    placedTileCount: 1
    spareTiles: [আপনি, আবার]
  - type: sentenceBuilding
    sentence: come_in_and_sit_please_speak_a_little_more_slowly
    words: [ektu, aste, bola]
    placedTileCount: 1
    spareTiles: [বসুন, আবার]
  - type: dialogue
    setting: A neighbor knocks while your hosts are out
    turns:
      - speaker: neighbor
        script: আসতে পারি?
        english: May I come in?
      - intent: Invite him in and offer a seat
        word: asha_come
        script: জি, আসুন। এখানে বসুন।
        english: Yes, come in. Please sit here. (polite)
        distractors:
          - script: জি, বলুন। ওটা কী?
            english: Yes, go ahead. What’s that? (polite)
      - speaker: neighbor
        script: আমি পাশের বাড়িতে থাকি, ভাবলাম একটু আলাপ করে@kore যাই।
        english: I live next door and thought I’d drop by to get acquainted.
      - intent: That was fast. Ask him to slow down
        word: aste
        script: দুঃখিত, একটু আস্তে বলুন।
        english: Sorry, please speak a little more slowly. (polite)
        distractors:
          - script: দুঃখিত, একটু এখানে বসুন।
            english: Sorry, please sit here a moment. (polite)
      - speaker: neighbor
        script: আমি পাশের বাড়িতে থাকি।
        english: I live next door.
      - intent: Show that you understand and offer him a sweet
        word: newa
        script: আচ্ছা! মিষ্টি নিন।
        english: I see! Please have a sweet. (polite)
        distractors:
          - script: আচ্ছা! আবার আসুন।
            english: I see! Please come again. (polite)
