- id: mother
  relation: Mother (mom)
  group: close
  hindu: { script: মা, romanization: ma, pronoun: tumi }
  muslim: { script: আম্মু, romanization: ammu, pronoun: tumi }
  note: Plenty of Muslims say *ma* too. The older *amma* often goes with *apni*, especially in traditional homes in Bangladesh.
- id: father
  relation: Father (dad)
  group: close
  hindu: { script: বাবা, romanization: baba, pronoun: tumi }
  muslim: { script: আব্বু, romanization: abbu, pronoun: tumi }
  note: '*baba* is common in Muslim families as well, and so is the older *abba*. Many people in Bangladesh say *tumi* to their mother but *apni* to their father.'
- id: elder_brother
  relation: Elder brother (older brother)
  group: close
  hindu: { script: দাদা, romanization: dada, pronoun: tumi }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: tumi }
  note: The title replaces his name. Among several brothers, the eldest is *bôṛda* or *bôṛo bhaiya*, and the second is *mejda* or *mejo bhaiya*.
- id: elder_sister
  relation: Elder sister (older sister)
  group: close
  hindu: { script: দিদি, romanization: didi, pronoun: tumi }
  muslim: { script: আপা, romanization: apa, pronoun: tumi }
  note: Younger Muslims mostly say the softer *apu*, and *bubu* is still heard in villages. Stay with *apni* for a friend’s elder sister until she invites *tumi*.
- id: younger_brother
  relation: Younger brother (little brother)
  group: close
  hindu: { script: ভাই, romanization: bhai, pronoun: tumi }
  muslim: { script: ভাই, romanization: bhai, pronoun: tumi }
  note: You usually call him by his name or nickname, with *bhai* for affection. Siblings who grew up together often use the intimate *tui*.
- id: younger_sister
  relation: Younger sister (little sister)
  group: close
  hindu: { script: বোন, romanization: bon, pronoun: tumi }
  muslim: { script: বোন, romanization: bon, pronoun: tumi }
  note: Her name or nickname is usual, often with the intimate *tui*, and *bon* adds affection. Introduce her as *amar chhoṭo bon*.
- id: husband
  relation: Husband
  group: close
  hindu: { script: স্বামী, romanization: shami, pronoun: tumi }
  muslim: { script: স্বামী, romanization: shami, pronoun: tumi }
  note: This word, like the more casual *bôr*, is for talking about him; to his face, most couples now use first names. Older wives may avoid the name and call out *ei, shunchho?*, “hey, are you listening?”
- id: wife
  relation: Wife
  group: close
  hindu: { script: বউ, romanization: bou, pronoun: tumi }
  muslim: { script: বউ, romanization: bou, pronoun: tumi }
  note: Call her by name; *bou* is the everyday word for talking about her, and an endearment for some couples. In a formal introduction say *amar stri*.
- id: son
  relation: Son
  group: close
  hindu: { script: বাবু, romanization: babu, pronoun: tumi }
  muslim: { script: বাবা, romanization: baba, pronoun: tumi }
  note: Parents mostly use a nickname, and these are endearments that both communities share. To talk about him, say *amar chhele*.
- id: daughter
  relation: Daughter
  group: close
  hindu: { script: মা, romanization: ma, pronoun: tumi }
  muslim: { script: মা, romanization: ma, pronoun: tumi }
  note: Besides her nickname, parents lovingly call a daughter “mother,” as *ma*, *mamoni* or, in Muslim homes, *ammu*. To talk about her, say *amar meye*.
- id: grandson
  relation: Grandson
  group: close
  hindu: { script: দাদুভাই, romanization: dadubhai, pronoun: tumi }
  muslim: { script: দাদুভাই, romanization: dadubhai, pronoun: tumi }
  note: Grandparents use his name, or fondly hand their own title back, so a *nana* or *nani* says *nanubhai*. The descriptive word is *nati*.
- id: granddaughter
  relation: Granddaughter
  group: close
  hindu: { script: দিদিভাই, romanization: didibhai, pronoun: tumi }
  muslim: { script: দাদুমণি, romanization: dadumoni, pronoun: tumi }
  note: These are endearments used alongside her name, and they vary from home to home. The descriptive word is *natni*.
- id: brothers_son
  relation: Brother’s son (nephew)
  group: close
  hindu: { script: ভাইপো, romanization: bhaipo, pronoun: tumi }
  muslim: { script: ভাতিজা, romanization: bhatija, pronoun: tumi }
  note: These words describe him; to his face, use his name or a fond *baba*. The choice also follows region, with *bhaipo* usual in West Bengal and *bhatija* in Bangladesh.
- id: brothers_daughter
  relation: Brother’s daughter (niece)
  group: close
  hindu: { script: ভাইঝি, romanization: bhaijhi, pronoun: tumi }
  muslim: { script: ভাতিজি, romanization: bhatiji, pronoun: tumi }
  note: Call her by name or a fond *ma*, and keep these words for introducing her. *bhaijhi* is the one you will hear in Kolkata, and *bhatiji* in Dhaka.
- id: sisters_son
  relation: Sister’s son (nephew)
  group: close
  hindu: { script: ভাগ্নে, romanization: bhagne, pronoun: tumi }
  muslim: { script: ভাগ্নে, romanization: bhagne, pronoun: tumi }
  note: His name is usual, though an uncle may hail him as *bhagne*, or *bhagina* in Bangladesh. A woman may describe her sister’s son as her *bonpo*.
- id: sisters_daughter
  relation: Sister’s daughter (niece)
  group: close
  hindu: { script: ভাগ্নি, romanization: bhagni, pronoun: tumi }
  muslim: { script: ভাগ্নি, romanization: bhagni, pronoun: tumi }
  note: This describes her, and you call her by name. In West Bengal it is mostly a man’s word, while a woman speaks of her *bonjhi*.
- id: fathers_father
  relation: Father’s father (grandfather, grandpa)
  group: paternal
  hindu: { script: দাদু, romanization: dadu, pronoun: tumi }
  muslim: { script: দাদা, romanization: dada, pronoun: apni }
  note: Hindu families describe him as *ṭhakurda*, and some call him that too. Take care with *dada*, which in a Hindu home means an elder brother.
- id: fathers_mother
  relation: Father’s mother (grandmother, grandma)
  group: paternal
  hindu: { script: ঠাকুমা, romanization: ṭhakuma, pronoun: tumi }
  muslim: { script: দাদি, romanization: dadi, pronoun: apni }
  note: At home she is often *ṭhamma* in Hindu families, while many Muslim children say *dadu* (a grandfather to Hindus) and *tumi*. With your partner’s grandmother, begin with *apni*.
- id: fathers_elder_brother
  relation: Father’s elder brother (uncle)
  group: paternal
  hindu: { script: জেঠু, romanization: jeṭhu, pronoun: tumi }
  muslim: { script: বড় চাচা, romanization: bôṛo chacha, pronoun: apni }
  note: 'The descriptive word in Hindu families is *jêṭha*, and *jêṭhamôshai* with *apni* is the formal address. Muslim families rank every *chacha* by age: *bôṛo* is the eldest and *mejo* the second.'
- id: fathers_elder_brothers_wife
  relation: Father’s elder brother’s wife (aunt)
  group: paternal
  hindu: { script: জেঠিমা, romanization: jeṭhima, pronoun: tumi }
  muslim: { script: বড় চাচি, romanization: bôṛo chachi, pronoun: apni }
  note: She takes her husband’s rank, so the wife of *mejo chacha* is *mejo chachi*. In a shared household she may be *bôṛoma* or *bôṛo amma*, “elder mother.”
- id: fathers_younger_brother
  relation: Father’s younger brother (uncle)
  group: paternal
  hindu: { script: কাকা, romanization: kaka, pronoun: tumi }
  muslim: { script: চাচা, romanization: chacha, pronoun: apni }
  note: The affectionate forms are *kaku* and *chacchu*, and a young uncle often gets *tumi* in Muslim homes too. Many Muslim families in Bangladesh also say *kaka*.
- id: fathers_younger_brothers_wife
  relation: Father’s younger brother’s wife (aunt)
  group: paternal
  hindu: { script: কাকিমা, romanization: kakima, pronoun: tumi }
  muslim: { script: চাচি, romanization: chachi, pronoun: apni }
  note: '*kaki* is the shorter form. In West Bengal, *kakima* with *apni* is also a safe way to address a friend’s mother or an older neighbor.'
- id: fathers_sister
  relation: Father’s sister (aunt)
  group: paternal
  hindu: { script: পিসি, romanization: pishi, pronoun: tumi }
  muslim: { script: ফুফু, romanization: fufu, pronoun: apni }
  note: The word is the same whether she is older or younger than your father. *pishima* is more respectful, and *fupu* and *fupi* are everyday variants.
- id: fathers_sisters_husband
  relation: Father’s sister’s husband (uncle)
  group: paternal
  hindu: { script: পিসেমশাই, romanization: pishemôshai, pronoun: apni }
  muslim: { script: ফুফা, romanization: fufa, pronoun: apni }
  note: Having married into the family, he is treated a little more formally than your father’s brothers. Families who are close to him say *pishe* and *tumi*; *fupa* is a variant of *fufa*.
- id: fathers_brothers_son
  relation: Father’s brother’s son (cousin)
  group: paternal
  hindu: { script: দাদা, romanization: dada, pronoun: tumi }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: tumi }
  note: Address an older cousin as an elder brother, and a younger one by name. He is your *chachato bhai* in Muslim families; in Hindu ones, a *kaka*’s son is your *khuṛtuto bhai* and a *jeṭhu*’s your *jêṭhtuto bhai*.
- id: fathers_brothers_daughter
  relation: Father’s brother’s daughter (cousin)
  group: paternal
  hindu: { script: দিদি, romanization: didi, pronoun: tumi }
  muslim: { script: আপু, romanization: apu, pronoun: tumi }
  note: Use these if she is older than you, often after her name, and her name alone if she is younger. Describe her as your *chachato bon*, or in Hindu families your *khuṛtuto* or *jêṭhtuto bon*.
- id: fathers_sisters_son
  relation: Father’s sister’s son (cousin)
  group: paternal
  hindu: { script: দাদা, romanization: dada, pronoun: tumi }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: tumi }
  note: If he is older, put the title after his name to tell him from your own brothers, as in *omit-da*; if younger, use the name alone. He is your *pishtuto bhai* (Hindu) or *fufato bhai* (Muslim).
- id: fathers_sisters_daughter
  relation: Father’s sister’s daughter (cousin)
  group: paternal
  hindu: { script: দিদি, romanization: didi, pronoun: tumi }
  muslim: { script: আপু, romanization: apu, pronoun: tumi }
  note: She gets an elder sister’s title if she is older, and her name if not. When the exact link matters, say *pishtuto bon* (Hindu) or *fufato bon* (Muslim).
- id: mothers_father
  relation: Mother’s father (grandfather, grandpa)
  group: maternal
  hindu: { script: দাদু, romanization: dadu, pronoun: tumi }
  muslim: { script: নানা, romanization: nana, pronoun: apni }
  note: '*dadamôshai* is the old formal term in Hindu families. Muslim grandchildren often say the warmer *nanabhai*, and many use *tumi* with it.'
- id: mothers_mother
  relation: Mother’s mother (grandmother, grandma)
  group: maternal
  hindu: { script: দিদিমা, romanization: didima, pronoun: tumi }
  muslim: { script: নানি, romanization: nani, pronoun: apni }
  note: At home she is usually *dida* or *didun* in Hindu families and *nanu* in Muslim ones, where children often say *tumi*. A newcomer starts with *apni* in both.
- id: mothers_brother
  relation: Mother’s brother (uncle)
  group: maternal
  hindu: { script: মামা, romanization: mama, pronoun: tumi }
  muslim: { script: মামা, romanization: mama, pronoun: apni }
  note: Both communities share this word, adding *bôṛo*, *mejo* or *chhoṭo* for the eldest, second or youngest. A *mama* close to your own age is *tumi* in most families.
- id: mothers_brothers_wife
  relation: Mother’s brother’s wife (aunt)
  group: maternal
  hindu: { script: মামিমা, romanization: mamima, pronoun: tumi }
  muslim: { script: মামি, romanization: mami, pronoun: apni }
  note: Plain *mami* is right in either community, though it sounds like the English “mommy.” Some Muslim families say *mamani*.
- id: mothers_sister
  relation: Mother’s sister (aunt)
  group: maternal
  hindu: { script: মাসি, romanization: mashi, pronoun: tumi }
  muslim: { script: খালা, romanization: khala, pronoun: apni }
  note: A young or favorite aunt is often *mashimoni* or *khalamoni*, with *tumi*. The respectful *mashima* and *khalamma*, with *apni*, also suit a friend’s mother.
- id: mothers_sisters_husband
  relation: Mother’s sister’s husband (uncle)
  group: maternal
  hindu: { script: মেসো, romanization: mesho, pronoun: tumi }
  muslim: { script: খালু, romanization: khalu, pronoun: apni }
  note: The fuller *meshomôshai* goes with *apni* and is the one for a newcomer to use. If you call a friend’s mother *mashima* or *khalamma*, her husband is *meshomôshai* or *khalu*.
- id: mothers_brothers_son
  relation: Mother’s brother’s son (cousin)
  group: maternal
  hindu: { script: দাদা, romanization: dada, pronoun: tumi }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: tumi }
  note: These are for a cousin older than you; call a younger one by name. Both communities describe him as a *mamato bhai*.
- id: mothers_brothers_daughter
  relation: Mother’s brother’s daughter (cousin)
  group: maternal
  hindu: { script: দিদি, romanization: didi, pronoun: tumi }
  muslim: { script: আপু, romanization: apu, pronoun: tumi }
  note: Use the title if she is older, and otherwise her name. She is your *mamato bon*, though people often introduce a cousin simply as *amar bon*, “my sister.”
- id: mothers_sisters_son
  relation: Mother’s sister’s son (cousin)
  group: maternal
  hindu: { script: দাদা, romanization: dada, pronoun: tumi }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: tumi }
  note: Even a year or two of seniority can earn him the title, while a younger cousin goes by name. He is your *mashtuto bhai* (Hindu) or *khalato bhai* (Muslim).
- id: mothers_sisters_daughter
  relation: Mother’s sister’s daughter (cousin)
  group: maternal
  hindu: { script: দিদি, romanization: didi, pronoun: tumi }
  muslim: { script: আপু, romanization: apu, pronoun: tumi }
  note: For an older cousin, add the title to her name, as in *mita-di* or *rina apu*; a younger one needs none. She is your *mashtuto bon* (Hindu) or *khalato bon* (Muslim).
- id: spouses_mother
  relation: Spouse’s mother (mother-in-law)
  group: inLaws
  hindu: { script: মা, romanization: ma, pronoun: apni }
  muslim: { script: আম্মা, romanization: amma, pronoun: apni }
  note: 'She is your *shashuṛi*, but never call her that: say *ma*, *amma* or whatever your spouse says. Keep to *apni*, even if your spouse uses *tumi*, until she asks you to change.'
- id: spouses_father
  relation: Spouse’s father (father-in-law)
  group: inLaws
  hindu: { script: বাবা, romanization: baba, pronoun: apni }
  muslim: { script: আব্বা, romanization: abba, pronoun: apni }
  note: '*shoshur* is only for talking about him, and many people keep *apni* with him for life. Before the wedding, the English “uncle” is usual in Dhaka and *kaku* in Kolkata.'
- id: husbands_elder_brother
  relation: Husband’s elder brother (brother-in-law)
  group: inLaws
  hindu: { script: দাদা, romanization: dada, pronoun: apni }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: apni }
  note: He is your *bhashur*, a word you don’t use to his face. Traditionally this is a reserved relationship, so stay with *apni* unless he suggests otherwise.
- id: husbands_elder_brothers_wife
  relation: Husband’s elder brother’s wife (sister-in-law)
  group: inLaws
  hindu: { script: দিদি, romanization: didi, pronoun: apni }
  muslim: { script: ভাবি, romanization: bhabi, pronoun: apni }
  note: The wives of two brothers are each other’s *ja*. Many Hindu families say *didibhai*; in either community, start with *apni* and let her offer *tumi*.
- id: husbands_younger_brother
  relation: Husband’s younger brother (brother-in-law)
  group: inLaws
  hindu: { script: ভাই, romanization: bhai, pronoun: tumi }
  muslim: { script: ভাই, romanization: bhai, pronoun: tumi }
  note: Use his name or a friendly *bhai*, and *apni* at first if he is older than you. He is your *dêor* in West Bengal and *debor* in Bangladesh; the Hindu address *ṭhakurpo* is now old-fashioned.
- id: husbands_elder_sister
  relation: Husband’s elder sister (sister-in-law)
  group: inLaws
  hindu: { script: দিদি, romanization: didi, pronoun: apni }
  muslim: { script: আপা, romanization: apa, pronoun: apni }
  note: Call her what your husband does, beginning with *apni*. A husband’s sister is a *nônod*, and in Bangladesh an elder one is also a *nônash*.
- id: husbands_younger_sister
  relation: Husband’s younger sister (sister-in-law)
  group: inLaws
  hindu: { script: বোন, romanization: bon, pronoun: tumi }
  muslim: { script: বোন, romanization: bon, pronoun: tumi }
  note: Use her name or a kindly *bon*, and keep *nônod* for talking about her. She will call her brother’s wife *boudi* or *bhabi*.
- id: wifes_elder_brother
  relation: Wife’s elder brother (brother-in-law)
  group: inLaws
  hindu: { script: দাদা, romanization: dada, pronoun: apni }
  muslim: { script: ভাইয়া, romanization: bhaiya, pronoun: apni }
  note: Rank follows your wife, so he gets the title even if you are older than he is. The descriptive word is *shômmondhi*, though “my wife’s elder brother” is just as common.
- id: wifes_younger_brother
  relation: Wife’s younger brother (brother-in-law)
  group: inLaws
  hindu: { script: ভাই, romanization: bhai, pronoun: tumi }
  muslim: { script: ভাই, romanization: bhai, pronoun: tumi }
  note: Use his name or a friendly *bhai*. The descriptive word *shala* doubles as a common insult, so don’t call him that; *shêlok* is the polite way to refer to him.
- id: wifes_elder_sister
  relation: Wife’s elder sister (sister-in-law)
  group: inLaws
  hindu: { script: দিদি, romanization: didi, pronoun: apni }
  muslim: { script: আপা, romanization: apa, pronoun: apni }
  note: Address her as your wife does, but with *apni* until she offers *tumi*. Her husband is your *bhayra*, and you call him *dada* or *bhaiya*.
- id: wifes_younger_sister
  relation: Wife’s younger sister (sister-in-law)
  group: inLaws
  hindu: { script: বোন, romanization: bon, pronoun: tumi }
  muslim: { script: বোন, romanization: bon, pronoun: tumi }
  note: Her name is usual, and *bon* is a kindly alternative. The descriptive *shali* can also be an insult, so the politer word for introducing her is *shêlika*.
- id: elder_brothers_wife
  relation: Elder brother’s wife (sister-in-law)
  group: inLaws
  hindu: { script: বৌদি, romanization: boudi, pronoun: tumi }
  muslim: { script: ভাবি, romanization: bhabi, pronoun: apni }
  note: The same words, with *apni*, serve for the wife of a friend or colleague. A younger brother’s wife is called by name.
- id: elder_sisters_husband
  relation: Elder sister’s husband (brother-in-law)
  group: inLaws
  hindu: { script: জামাইবাবু, romanization: jamaibabu, pronoun: apni }
  muslim: { script: দুলাভাই, romanization: dulabhai, pronoun: apni }
  note: Younger city people often use his name with *-da* or *bhaiya* instead. Custom lets you tease him freely; a younger sister’s husband goes by name.
- id: daughters_husband
  relation: Daughter’s husband (son-in-law)
  group: inLaws
  hindu: { script: বাবা, romanization: baba, pronoun: tumi }
  muslim: { script: বাবা, romanization: baba, pronoun: tumi }
  note: Parents-in-law use his name or a fond *baba*, and he answers with *apni*. He is their *jamai*, a word that in Bangladesh can also mean “husband.”
- id: sons_wife
  relation: Son’s wife (daughter-in-law)
  group: inLaws
  hindu: { script: বউমা, romanization: bouma, pronoun: tumi }
  muslim: { script: বউমা, romanization: bouma, pronoun: tumi }
  note: It joins *bou*, “bride,” to an affectionate *ma*, though many families now just use her name. To talk about her, say *chheler bou*.
- id: childs_father_in_law
  relation: Child’s father-in-law (co-father-in-law)
  group: inLaws
  hindu: { script: বেয়াই, romanization: beyai, pronoun: apni }
  muslim: { script: বেয়াই, romanization: beyai, pronoun: apni }
  note: The parents of a married couple stay on *apni* terms. For extra courtesy, Hindus say *beyai môshai* and Muslims *beyai shaheb*.
- id: childs_mother_in_law
  relation: Child’s mother-in-law (co-mother-in-law)
  group: inLaws
  hindu: { script: বেয়ান, romanization: beyan, pronoun: apni }
  muslim: { script: বেয়াইন, romanization: beyain, pronoun: apni }
  note: '*beyan* is usual in West Bengal and *beyain* in Bangladesh. In cities she is often simply *didi*, *apa* or *bhabi*.'
