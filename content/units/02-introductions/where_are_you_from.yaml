id: where_are_you_from
title: Where are you from?
goal: Say where you are from and where you live.
grammar: [locative, present]
tip:
  title: “In” is an ending, not a word.
  text: Add *-e* after a consonant (*lônḍone*), *-y* after the vowel *a* (*ḍhakay*) and *-te* after other vowels (*baṛite*). The verb comes last and ends in *-i* for “I” or *-en* for *apni* and *uni*. So *kothay thaken?*, “where do you live?”, is answered with *ḍhakay thaki*.
words:
  - id: bari
    script: বাড়ি
    romanization: baṛi
    english: home, house
    partOfSpeech: noun
    usageNote: “At home” is *baṛite*. The question *apnar baṛi kothay?*, literally “where is your home?”, is the usual way to ask where someone is from.
    culturalNote: In Bangladesh, your *baṛi* often means your family’s home village or district, and the city apartment you live in is your *basha*. In Kolkata, *baṛi* covers both.
    examples:
      - script: আপনার বাড়ি@bari কোথায়?
        english: Where are you from? (polite)
      - id: where_are_you_from_mom_is_at_home
        script: মা বাড়িতে@bari আছেন।
        english: Mom is at home.
  - id: kothay
    script: কোথায়
    romanization: kothay
    english: where
    partOfSpeech: adverb
    forms:
      - { script: কোথা, romanization: kotha, english: where (in “from where”) }
    usageNote: Put it just before the verb, or last when there is none. It asks both “where” and “where to.”
    culturalNote: Phone calls often open with *apni kothay?* instead of “how are you?” With city traffic, where you are is the more urgent news.
    examples:
      - id: where_are_you_from_where_do_you_live
        script: আপনি কোথায় থাকেন?
        english: Where do you live? (polite)
      - script: আমার চা কোথায়?
        english: Where is my tea?
  - id: desh
    script: দেশ
    romanization: desh
    english: country, homeland
    partOfSpeech: noun
    usageNote: Name your country straight after *amar desh*. The form *deshe* means “in the country” or “back home.”
    culturalNote: Asked of a foreigner, it means a nation, but among Bengalis it often means the family’s ancestral district. Many Kolkata families will tell you that their *desh* is in what is now Bangladesh.
    examples:
      - id: where_are_you_from_what_country_are_you_from
        script: আপনার দেশ কোথায়?
        english: What country are you from? (polite)
      - script: আমার বাবা এখন দেশে।
        english: My father is back home now.
  - id: thaka
    script: থাকা
    romanization: thaka
    english: to live, to stay
    partOfSpeech: verb
    usageNote: Say *thaki* for yourself and *thaken* with *apni* or *uni*. It covers both living somewhere for years and staying for a night.
    culturalNote: In a big city, people answer “where do you live?” with their neighborhood, such as Mirpur or Gariahat. The next question is often who lives with you.
    examples:
      - id: where_are_you_from_i_live_in_dhaka
        script: আমি ঢাকায় থাকি।
        english: I live in Dhaka.
      - script: উনি কি এখানে থাকেন?
        english: Does she live here? (polite)
  - id: bangla
    script: বাংলা
    romanization: bangla
    english: Bengali (language)
    partOfSpeech: noun
    usageNote: This is the language’s own name, and “in Bengali” is *banglay*. A Bengali person is a *bangali*.
    culturalNote: Protesters were killed in Dhaka on February 21, 1952, while demanding official status for the language. The date is now International Mother Language Day.
    examples:
      - script: আমি একটু বাংলা বলি।
        english: I speak a little Bengali.
      - id: where_are_you_from_please_say_it_in_bengali
        script: বাংলায় বলুন।
        english: Please say it in Bengali. (polite)
  - id: kintu
    script: কিন্তু
    romanization: kintu
    english: but
    partOfSpeech: conjunction
    usageNote: Between two statements it means “but.” Tucked inside a sentence or at its end, it adds a friendly warning, like “mind you.”
    culturalNote: Hosts use it to show that an invitation is sincere. *abar ashben kintu!* means “you really must come again!”
    examples:
      - script: আমার বাড়ি@bari সিলেটে, কিন্তু ঢাকায় থাকি।
        english: I’m from Sylhet, but I live in Dhaka.
      - script: চা কিন্তু খুব গরম!
        english: Mind you, the tea is very hot!
  - id: to
    script: তো
    romanization: to
    english: you know, right? (adds emphasis)
    partOfSpeech: particle
    usageNote: 'It follows the word it highlights and is never stressed. At the end of a question, it shows that you hope for a yes: *bhalo achhen to?*'
    culturalNote: Conversation is full of it, because it treats a fact as something you both already share. A sentence without it is still correct, just a little less warm.
    examples:
      - script: আপনি তো ভালো বাংলা বলেন!
        english: Why, you speak Bengali well! (polite)
      - id: where_are_you_from_everythings_good_i_hope
        script: সব ভালো তো?
        english: Everything’s good, I hope?
exercises:
  - { type: listening, word: bari, distractors: [desh, nam, bondhu] }
  - { type: matching, words: [kothay, desh, thaka, bangla, kintu] }
  - type: multipleChoice
    sentence: where_are_you_from_everythings_good_i_hope
    words: [to]
    distractors:
      - script: সব কোথায়?
        english: Where is everything?
      - script: চা ভালো তো?
        english: The tea is good, I hope?
      - script: এখন সব ভালো।
        english: Everything’s good now.
  - type: listening
    sentence: where_are_you_from_where_do_you_live
    words: [kothay, thaka]
    distractors:
      - script: উনি কোথায় থাকেন?
        english: Where does he live? (polite)
      - where_are_you_from_what_country_are_you_from
      - say_hello_how_are_you
  - type: fillBlank
    sentence: where_are_you_from_i_live_in_dhaka
    words: [thaka]
    gap: থাকি
    distractors: [থাকেন, থাকা]
  - type: sentenceBuilding
    sentence:
      script: রিনার বাবার বাড়ি@bari বরিশালে।
      english: Rina’s father is from Barishal.
    words: [bari]
    placedTileCount: 1
    spareTiles: [মায়ের, থাকি]
  - type: fillBlank
    sentence: where_are_you_from_mom_is_at_home
    words: [bari]
    gap: বাড়িতে
    distractors: [বাড়ির, দেশের]
  - type: multipleChoice
    sentence: where_are_you_from_please_say_it_in_bengali
    words: [bangla]
    optionLanguage: bengali
    distractors:
      - script: আস্তে বলুন।
        english: Please speak slowly. (polite)
      - script: নাম বলুন।
        english: Please say your name. (polite)
      - script: বাড়িতে@bari আসুন।
        english: Please come to the house. (polite)
  - type: sentenceBuilding
    sentence:
      script: আমার বাবা কলকাতায় থাকেন।
      english: My father lives in Kolkata.
    words: [thaka]
    placedTileCount: 1
    spareTiles: [থাকি, কলকাতার]
  - type: dialogue
    setting: Mita’s father starts a chat over tea
    turns:
      - speaker: bimal
        script: আপনার দেশ কোথায়?
        english: What country are you from?
      - intent: Say you’re from Canada but live in Dhaka now
        word: kintu
        script: আমার দেশ কানাডা, কিন্তু এখন ঢাকায় থাকি।
        english: I’m from Canada, but I live in Dhaka now.
        distractors:
          - script: আমার বাড়ি@bari ঢাকায়, কিন্তু এখন কানাডায় থাকি।
            english: I’m from Dhaka, but I live in Canada now.
      - speaker: bimal
        script: বাহ, আপনি তো ভালো বাংলা বলেন!
        english: Well, you do speak good Bengali!
      - intent: Thank him and ask where he is from
        word: bari
        script: ধন্যবাদ। আপনার বাড়ি@bari কোথায়?
        english: Thank you. Where are you from? (polite)
        distractors:
          - script: ধন্যবাদ। আপনার বন্ধু কোথায়?
            english: Thank you. Where is your friend? (polite)
      - speaker: bimal
        script: কলকাতায়। কিন্তু আমার বাবার দেশ খুলনা। বসুন, অনেক গল্প আছে!
        english: Kolkata. But my father was from Khulna. Stay a while, I have lots of stories!
