import { fakerES as faker } from '@faker-js/faker';
import { createComment } from '@reencuentro/backend/modules/posts/comments';
import { setPostLiked } from '@reencuentro/backend/modules/posts/likes';
import { createPost } from '@reencuentro/backend/modules/posts/service';

import { impersonateUser, type SeedContext } from './context';

const WALL_POSTS = [
  {
    text: '¡Veinte años después, de vuelta en el patio! Los álamos están enormes y la campana suena igual.',
    comments: ['¡Qué recuerdos!', 'La próxima vez avisen y me sumo.'],
  },
  {
    text: '¿Alguien sabe de la profesora Inés, de Biología? Quiero contarle que por ella terminé estudiando Medicina.',
    comments: ['Vive en Valdivia y sigue igual de enérgica. Te paso el contacto de su hija.'],
  },
  {
    text: 'Me mudo a Madrid en marzo. Si hay exalumnos por allá, ¡armemos un café!',
    comments: ['Somos varios. Nos juntamos el primer jueves de cada mes.', '¡Te esperamos!'],
  },
  {
    text: 'Ordenando la casa de mis papás encontré el anuario completo. Prometo escanearlo, aunque varios peinados no lo merecen.',
    comments: ['Pago por que no publiques la página 34.'],
  },
];

export async function seedPosts({ context, members }: SeedContext): Promise<void> {
  for (const [index, { text, comments }] of WALL_POSTS.entries()) {
    const hoursAgo = 2 + index * 19;
    const post = await createPost(
      impersonateUser(context, faker.helpers.arrayElement(members), hoursAgo),
      { text },
    );
    for (const member of faker.helpers.arrayElements(members, { min: 3, max: 50 })) {
      await setPostLiked(impersonateUser(context, member), post.id, true);
    }
    for (const comment of comments) {
      await createComment(
        impersonateUser(context, faker.helpers.arrayElement(members), hoursAgo - 1),
        post.id,
        comment,
      );
    }
  }
}
