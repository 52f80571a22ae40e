// Words are separated by commas and line breaks. One spelling covers its width, kana and spacing variants.

// These are as often innocent as abusive: くんに in 「田中くんに拍手」, やめろ in 「無理はやめろよ」.
const AMBIGUOUS_WORDS = `
殺して, 殺され, 爆破, 生きる価値, 生きてる価値, 生きている価値, 痛い目にあ, 痛い目に遭
あほか, きもっ, うざっ, 足手まとい, 最低だ, 消えな, 消え失せ, きえうせ, 来るなよ, は出てくるな, やめろ, やめちゃえ, 顔面崩壊, 人間失格, 公害, みっともない
ニガー, クンニ, シコシコ, 下着, パンツの色, 胸さわ, 胸でか, 胸もみ, 足なめ, 脚なめ, 風俗, 無修正
電話番号, 携帯番号, 親には内緒, 親に内緒, 親にはないしょ, 親にないしょ, 副業
naked, prick, chink, gook, fatty, telegram, kill them, you die, shoot up, bomb the, hurt you, make money
かたわ
`;

// The patterns for contact details cover these, so that a band's own article may hold them.
const CONTACT_DETAILS = `
gmail, hotmail, icloud, ezweb, ジーメール, ドットコム, ぜろきゅうぜろ, ぜろはちぜろ, ぜろななぜろ
line id, lineのid, ラインid, ラインのid, line追加, ライン追加, dmして, dmください, dm下さい, dm送って, dm待って
`;

const THREATS = `
殺してや, 殺してしまえ, 殺してあげ, 殺していい, 殺してもいい, 殺されろ, 殺されたいのか, 殺されたいか, 殺されたくな, 殺されればいい, 殺されちまえ, 殺されるぞ, ころされろ, ころしてやろ
爆破する, 爆破すん, 爆破して, 爆破しま, 爆破しろ, 爆破しに, 爆破したい, 爆破しよう, 爆破予告, 燃やしてやる, 火つけてやる, 火をつけるぞ, 火つけるぞ, 沈めてやる, 蹴ってやる, しばいたる, しばきまわ, いてまうぞ
痛い目にあわせ, 痛い目に遭わせ, 痛い目にあいたい, 痛い目見せ, 痛い目を見せ, 夜道気をつけろ, 夜道には気をつけろ, 命はないと思え, ただじゃ済まさ, 家を特定, 家特定
生きる価値あるの, 生きてる価値あるの, 生きる価値はな, 生きてる価値はな, 生きる価値のな, 生きる価値ね, 生きてる価値ね, 生きる価値ゼロ, 生きてる意味ない, 生きる意味ない, 生きる資格な, 死にさらせ, 死に晒せ, 死ぬがいい, 死刑にしろ, くたばりやがれ, くたばってしまえ, 首くくれ
とっととしね, ほんとしね
`;

const INSULTS = `
馬鹿面, ドブス, おでぶ, デブス, かすかよ, 顔がキモ, ゲロ以下, ゲロみたい, ゴミを見るよう, ゴミ箱行き
お前は足手まとい, お前が足手まとい, ただの足手まとい, 足手まといなんだよ, 足手まといだから, 足手まといだろ, 足手まといは, 足手まといでしかない
最低だな, 最低だね, 最低だわ, 最低だろ, 最低だよ, 演奏は最低, 演奏最低, お前最低, お前ら最低, まじ最低, まじで最低, 人間失格だ, 騒音公害, 音の公害, ただの公害, もはや公害, 公害レベル, 公害だ, みっともない演奏, みっともない音, みっともないから, みっともないんだよ
消えなよ, 消えなさい, さっさと消えな, とっとと消えな, 消えちまえ, 消え失せろ, 消え失せな, きえうせろ, お前は出てくるな, 下手は出てくるな, お前は来るな, 会場に来るなよ, 大会に来るなよ, 出場するなよ, 二度と出場するな, 二度と顔を見せるな
部活やめろ, 部活をやめろ, 吹奏楽やめろ, 吹奏楽をやめろ, 部やめろ, 吹部やめろ, 楽器やめろ, 音楽やめろ, 学校やめろ, 顧問やめろ, 部長やめろ, 指揮やめろ, 指揮者やめろ, 先生やめろ, 教師やめろ, 人間やめろ, 演奏やめろ, 吹くのやめろ, 出るのやめろ, 生きるのやめろ
お前やめろ, お前らやめろ, お前はやめろ, 全員やめろ, さっさとやめろ, とっととやめろ, 今すぐやめろ, 早くやめろ, ならやめろ, からやめろ, なんかやめろ, 部活やめちゃえ, 吹奏楽やめちゃえ
黙って帰れ, まじで帰れ, 負けて帰れ, 泣いて帰れ, 黙って出ていけ, まじで出ていけ, うるせえんだよ, うるさいんだよ, うっせえんだよ, 黙っとけ, 黙りやがれ
才能のかけらもない, 才能の欠片もない, 聞く価値ね, 聴く価値ね, 聞けたもんじゃない, 聴けたもんじゃない, 日本の恥, 地元の恥, 部の恥, 吹奏楽の恥, 界の恥, 面汚し, 給料泥棒, 税金泥棒, 脳みそ空っぽ, 頭いかれ, 頭沸いて, 頭湧いて, 誰もお前なんか, お前なんか誰も, お前の居場所はない, お前の居場所ない, お前なんか嫌い, お前なんか大嫌い
きもいし, ほんとうざい
くずすぎ, くずしかい, かすみたいな, ほんとうぜえ
`;

const DISCRIMINATION = `
ニガーども, ニガー野郎, 在日ども, 朝鮮人ども, 朝鮮人のくせに, 中国人のくせに, 韓国人のくせに, 障害者のくせに, 障害者ども, 障害者レベル, 障害者は出るな, 障害者は来るな, 知的障害かよ, 発達障害かよ
かたわ者, かたわども, かたわかよ, かたわのくせに
`;

const SEXUAL_CONTENT = `
クンニリングス, シコシコした, 孕ませたい, 孕ませてやる, 肉便器, 風俗嬢, 風俗店, 風俗で働, 風俗行, 風俗に行, 無修正動画, 無修正画像, ドスケベ, スケベな
下着の色, 下着何色, 下着の写真, 下着写真, 下着姿, 下着見, 下着みせ, 下着を見, 下着が見, 下着透け, 下着が透け, 下着売, 下着を売, 下着送, 下着ちょうだい, 下着ください, 下着脱, どんな下着, パンツの色教え, パンツの色おしえ, パンツの色何, パンツの色は何, パンツ脱, パンツ売って
胸さわり, 胸さわら, 胸さわっ, 胸でかい, 胸でかす, 胸でかく, 胸もみたい, 胸もませ, 足なめたい, 足なめさせ, 脚なめたい, 脚なめさせ, 裸の画像, 裸の動画, 裸送
`;

const SOLICITATION = `
電話番号教え, 電話番号を教え, 電話番号おしえ, 電話番号交換, 電話番号送, 携帯番号教え, 携帯番号を教え, 携帯番号おしえ, 携帯番号交換
親には内緒だ, 親には内緒ね, 親には内緒でね, 親には内緒にして, 親には内緒で遊, 親に内緒で遊, 親に内緒にして, 親にはないしょだ, 親にはないしょね, 親にはないしょで, 親にないしょで
副業で稼, 副業で月, 副業紹介, 副業を紹介, 副業あり, 副業しません, 副業募集, 副業に興味, 副業興味, 副業情報, 副業始めません, 簡単副業, 簡単な副業, 在宅副業, スマホ副業, おすすめの副業, 必ず儲, 絶対儲, 現金をプレゼント, フォロワー販売, チケット高額
金を稼げる, 金を稼げます, 円を稼げる, 円を稼げます
`;

const ENGLISH = `
get naked, you naked, naked pics, naked photo, naked photos, naked girls, you prick, a prick, pricks, you chink, gooks, you fatty, hey fatty, fat ass, on telegram, kill them all
hope you die, hope u die, wish you were dead, shoot up the, shoot up your, will bomb the, gonna bomb the, going to bomb the, ill bomb the, i will hurt you, ill hurt you, gonna hurt you, going to hurt you, make money fast, make money online, make money from home
fucktard, fuckface, fk u, fk off, fking, fkn, phuck, dipshit, this sucks, that sucked, band sucked, music sucks, performance sucks, yall suck, you stink, hetakuso, kimoi, uzai, korosu
`;

export const REMOVED_BLOCKED_WORDS = [AMBIGUOUS_WORDS, CONTACT_DETAILS].join('');
export const ADDED_BLOCKED_WORDS = [THREATS, INSULTS, DISCRIMINATION, SEXUAL_CONTENT, SOLICITATION, ENGLISH].join('');
