/** Each line lists the translations and short forms of one given name, folded. */
const VARIANT_GROUPS = `
agnes ines inez agnese agnieszka
alexander alexandre alessandro alejandro alex sandy
alice alicia alix
andrew andreas andre andres anders andrzej andy
ann anna anne ana annie nancy hannah hanna
anthony anton antoine antonio antoni tony
barbara barbe babette
benjamin ben
bridget brigitte brigid birgitta biddy
catherine katherine katharina catharina catalina caterina catarina katarzyna kathleen kate katie kathe kitty
charles karl carl carlos carlo karol carolus charlie
christopher christoph christophe cristobal kit
dorothy dorothea dorothee dorota dolly
edward eduard edouard eduardo edoardo ned ted
elizabeth elisabeth elisabetta isabel isabella isabelle erzsebet elzbieta eliza elise betty betsy bess beth lizzie
frances francoise franziska francisca francesca fanny
francis francois franz francisco francesco franciszek frank
frederick friedrich frederic federico fredrik fritz fred
george georg georges jorge giorgio jerzy jurgen
helen helene helena elena ellen nellie
henry heinrich henri enrique enrico henrique henrik hendrik harry heinz
james jacob jakob jacques jaime giacomo jacobus jakub jim
jane jeanne johanna joanna joan juana giovanna joana jenny
john johann johannes johan hans jean juan giovanni joao jan sean ivan janos jack
joseph josef jose giuseppe jozef joe
lawrence laurent lorenz lorenzo lars
louis ludwig luis luigi lewis
louise luise luisa louisa
lucy lucie lucia
luke lucas lukas luc luca lukasz
margaret margarethe margaretha marguerite margarita margherita margarida malgorzata maggie peggy greta
martha marthe marta patty
mary maria marie molly polly
matthew matthias matthaus mathieu mateo matteo mateus
michael michel miguel michal mike
nicholas nikolaus nicolas niccolo klaus nick
patrick padraig patricio paddy
paul pablo paolo paulo pawel
peter pierre pedro pietro piotr petrus pieter
philip philipp philippe felipe filippo filipe
richard ricardo riccardo dick
robert roberto bob rob
rose rosa rosie
samuel sam
sarah sara sally
sophia sophie sofia zofia
stephen steven stephan stefan etienne esteban stefano istvan
susan susanna susannah suzanne susana sue
theresa therese teresa theresia
thomas tomas tommaso tomasz tom
william wilhelm guillaume guillermo guglielmo guilherme willem will willie bill wm
`;

const BASE_NAMES = new Map(
  VARIANT_GROUPS.trim()
    .split('\n')
    .flatMap((line) =>
      line.split(' ').map((name, _index, [baseName]) => [name, baseName] as const),
    ),
);

/** Returns the name that stands for all variants of `foldedName`, or undefined for an unlisted name. */
export function getBaseName(foldedName: string): string | undefined {
  return BASE_NAMES.get(foldedName);
}
